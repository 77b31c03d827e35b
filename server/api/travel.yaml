paths:
  attractions:
    get:
      operationId: listAttractions
      summary: Attractions in the editors' order; with a query, name matches come first
      parameters:
        - $ref: 'common.yaml#/components/parameters/Query'
        - $ref: 'common.yaml#/components/parameters/CityFilter'
        - $ref: 'common.yaml#/components/parameters/Cursor'
        - $ref: 'common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: One page of attractions.
          content: { application/json: { schema: { $ref: '#/components/schemas/AttractionPage' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  attractionMarkers:
    get:
      operationId: listAttractionMarkers
      summary: Every attraction of a city, split by whether it has coordinates
      parameters:
        - {
            name: city,
            in: query,
            required: true,
            schema: { $ref: 'common.yaml#/components/schemas/CityID' },
          }
      responses:
        '200':
          description: The city's attractions.
          content: { application/json: { schema: { $ref: '#/components/schemas/AttractionMarkers' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  attraction:
    get:
      operationId: getAttraction
      summary: One attraction
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
      responses:
        '200':
          description: The attraction.
          content: { application/json: { schema: { $ref: '#/components/schemas/Attraction' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  adminAttractions:
    get:
      operationId: listAdminAttractions
      summary: Attractions with their editable fields, hidden ones included
      parameters:
        - $ref: 'common.yaml#/components/parameters/Query'
        - $ref: 'common.yaml#/components/parameters/CityFilter'
        - $ref: 'common.yaml#/components/parameters/Cursor'
        - $ref: 'common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: One page of attractions.
          content: { application/json: { schema: { $ref: '#/components/schemas/AdminAttractionPage' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  adminAttraction:
    put:
      operationId: saveAttraction
      summary: Create an attraction under a client-chosen id, or replace its fields
      description: An attraction is hidden rather than deleted, which keeps its reviews.
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
        - $ref: 'common.yaml#/components/parameters/BaseVersion'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AttractionInput' } } }
      responses:
        '200':
          description: The saved attraction.
          content: { application/json: { schema: { $ref: '#/components/schemas/AdminAttraction' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
components:
  schemas:
    AttractionScene:
      type: string
      description: The type of attraction, which selects the cover that the app draws when there is no photo.
      enum:
        [
          temple_towers,
          temple_faces,
          temple_jungle,
          temple_gate,
          temple_pyramid,
          temple_shrines,
          temple_terrace,
          palace,
          pagoda,
          stupa,
          museum,
          memorial,
          monument,
          statue,
          stadium,
          market_hall,
          market,
          riverside,
          beach,
          island,
          mountain,
          waterfall,
          cave,
          farm,
          railway,
        ]
    AttractionLighting:
      type: string
      description: The palette of the drawn cover.
      enum: [dawn, day, mist, golden, dusk, night]
    AttractionSummary:
      type: object
      required: [id, city, name, tags, scene, lighting]
      properties:
        id: { type: string, format: uuid }
        city: { $ref: 'common.yaml#/components/schemas/CityID' }
        name: { type: string }
        tags: { type: array, items: { type: string } }
        scene: { $ref: '#/components/schemas/AttractionScene' }
        lighting: { $ref: '#/components/schemas/AttractionLighting' }
        location: { $ref: 'common.yaml#/components/schemas/Coordinates' }
        cover: { $ref: 'common.yaml#/components/schemas/Image' }
        rating: { $ref: 'common.yaml#/components/schemas/Rating' }
    AttractionDetails:
      type: object
      description: The text of the detail screen. An unknown value is omitted.
      required: [intro, tips]
      properties:
        englishName: { type: string, maxLength: 100 }
        khmerName: { type: string, maxLength: 100 }
        areaId: { type: string, maxLength: 64 }
        address: { type: string, maxLength: 200 }
        englishAddress: { type: string, maxLength: 200 }
        hours: { type: string, maxLength: 200 }
        ticket: { type: string, maxLength: 200, description: The price with the month it was checked. }
        visitDuration: { type: string, maxLength: 20 }
        intro: { type: string, minLength: 1, maxLength: 2000 }
        transport: { type: string, maxLength: 1000 }
        tips: { type: array, maxItems: 10, items: { type: string, maxLength: 200 } }
    AttractionPhoto:
      type: object
      required: [image, credit]
      properties:
        image: { $ref: 'common.yaml#/components/schemas/Image' }
        credit: { type: string, description: The photo's author and licence. }
    Attraction:
      allOf:
        - $ref: '#/components/schemas/AttractionSummary'
        - type: object
          required: [details, photos]
          properties:
            details: { $ref: '#/components/schemas/AttractionDetails' }
            photos: { type: array, items: { $ref: '#/components/schemas/AttractionPhoto' } }
    AttractionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AttractionSummary' } }
        nextCursor: { type: string, nullable: true }
    AttractionMarkers:
      type: object
      required: [located, unlocated]
      properties:
        located: { type: array, items: { $ref: '#/components/schemas/AttractionSummary' } }
        unlocated: { type: array, items: { $ref: '#/components/schemas/AttractionSummary' } }
    AttractionFields:
      type: object
      required: [city, name, aliases, tags, scene, lighting, details, sortOrder, hidden]
      properties:
        city: { $ref: 'common.yaml#/components/schemas/CityID' }
        name: { type: string, minLength: 1, maxLength: 60 }
        aliases:
          type: array
          description: Other names that search matches.
          maxItems: 10
          items: { type: string, maxLength: 60 }
        tags: { type: array, maxItems: 3, items: { type: string, maxLength: 10 } }
        scene: { $ref: '#/components/schemas/AttractionScene' }
        lighting: { $ref: '#/components/schemas/AttractionLighting' }
        location: { $ref: 'common.yaml#/components/schemas/Coordinates' }
        details: { $ref: '#/components/schemas/AttractionDetails' }
        sortOrder: { type: integer, minimum: 0, maximum: 1000000, description: Lower values come first. }
        hidden: { type: boolean }
    AttractionPhotoInput:
      type: object
      required: [imageId, credit]
      properties:
        imageId: { type: string, format: uuid }
        credit: { type: string, minLength: 1, maxLength: 200 }
    AttractionInput:
      allOf:
        - $ref: '#/components/schemas/AttractionFields'
        - type: object
          required: [photos]
          properties:
            photos: { type: array, maxItems: 9, items: { $ref: '#/components/schemas/AttractionPhotoInput' } }
    AdminAttraction:
      allOf:
        - $ref: '#/components/schemas/AttractionFields'
        - type: object
          required: [id, version, photos]
          properties:
            id: { type: string, format: uuid }
            version: { $ref: 'common.yaml#/components/schemas/ContentVersion' }
            photos: { type: array, items: { $ref: '#/components/schemas/AttractionPhoto' } }
    AdminAttractionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AdminAttraction' } }
        nextCursor: { type: string, nullable: true }
