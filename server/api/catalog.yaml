paths:
  catalog:
    get:
      operationId: getCatalog
      summary: Cities with their areas, and the two-level category tree with merchant counts
      responses:
        '200':
          description: The catalog.
          content: { application/json: { schema: { $ref: '#/components/schemas/Catalog' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
components:
  schemas:
    Catalog:
      type: object
      required: [cities, categories]
      properties:
        cities: { type: array, items: { $ref: '#/components/schemas/City' } }
        categories:
          type: array
          description: Both levels, in display order. A top-level category has no parentId.
          items: { $ref: '#/components/schemas/Category' }
    City:
      type: object
      required: [id, name, englishName, center, areas]
      properties:
        id: { $ref: 'common.yaml#/components/schemas/CityID' }
        name: { type: string, description: The short Chinese name., example: 西港 }
        englishName: { type: string }
        khmerName: { type: string }
        center: { $ref: 'common.yaml#/components/schemas/Coordinates' }
        areas:
          type: array
          description: Empty for a city that only the travel guides cover.
          items: { $ref: '#/components/schemas/Area' }
    Area:
      type: object
      required: [id, name, englishName]
      properties:
        id: { type: string }
        name: { type: string }
        englishName: { type: string }
        khmerName: { type: string }
        center: { $ref: 'common.yaml#/components/schemas/Coordinates' }
    Category:
      type: object
      required: [id, name, icon, merchantCounts]
      properties:
        id: { type: string, example: hot-pot }
        parentId: { type: string }
        name: { type: string }
        icon: { type: string, description: The code points of a Fluent emoji., example: 1f372 }
        merchantCounts:
          type: object
          description: Active merchants by city id, those of subcategories included. A city with none is omitted.
          additionalProperties: { type: integer }
