paths:
  merchants:
    get:
      operationId: listMerchants
      summary: Browse or search active merchants
      description: Merchants without a location follow the located ones in the nearest sort and under a radius.
      parameters:
        - $ref: 'common.yaml#/components/parameters/Query'
        - $ref: 'common.yaml#/components/parameters/CityFilter'
        - $ref: '#/components/parameters/CategoryID'
        - $ref: 'common.yaml#/components/parameters/AreaIDs'
        - $ref: '#/components/parameters/OpenNow'
        - $ref: '#/components/parameters/RadiusKm'
        - $ref: 'common.yaml#/components/parameters/Viewport'
        - { name: recommended, in: query, schema: { type: boolean } }
        - name: recommendedFirst
          in: query
          description: In the nearest sort, lists recommended merchants before the rest, as the default sort does.
          schema: { type: boolean }
        - { name: joinedWithinDays, in: query, schema: { type: integer, minimum: 1, maximum: 3650 } }
        - { name: sort, in: query, schema: { $ref: '#/components/schemas/MerchantSort' } }
        - $ref: 'common.yaml#/components/parameters/UserLocation'
        - $ref: 'common.yaml#/components/parameters/Cursor'
        - $ref: 'common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: One page of merchants.
          content: { application/json: { schema: { $ref: '#/components/schemas/MerchantPage' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  merchantCounts:
    get:
      operationId: countMerchants
      summary: Count the merchants that match the filters
      parameters:
        - $ref: 'common.yaml#/components/parameters/Query'
        - $ref: 'common.yaml#/components/parameters/CityFilter'
        - $ref: '#/components/parameters/CategoryID'
        - $ref: 'common.yaml#/components/parameters/AreaIDs'
        - $ref: '#/components/parameters/OpenNow'
        - $ref: '#/components/parameters/RadiusKm'
        - $ref: 'common.yaml#/components/parameters/UserLocation'
      responses:
        '200':
          description: The counts.
          content: { application/json: { schema: { $ref: '#/components/schemas/MerchantCounts' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  merchantMarkers:
    get:
      operationId: listMerchantMarkers
      summary: Pins and clusters, at most 150 together, for the located merchants that match the filters
      description: Without `bounds`, the markers cover the extent of all matches.
      parameters:
        - $ref: 'common.yaml#/components/parameters/Query'
        - $ref: 'common.yaml#/components/parameters/CityFilter'
        - $ref: '#/components/parameters/CategoryID'
        - $ref: 'common.yaml#/components/parameters/AreaIDs'
        - $ref: '#/components/parameters/OpenNow'
        - $ref: '#/components/parameters/RadiusKm'
        - $ref: 'common.yaml#/components/parameters/Viewport'
        - $ref: 'common.yaml#/components/parameters/UserLocation'
      responses:
        '200':
          description: The markers.
          content: { application/json: { schema: { $ref: '#/components/schemas/MerchantMarkers' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  merchant:
    get:
      operationId: getMerchant
      summary: One active merchant
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
      responses:
        '200':
          description: The merchant.
          content: { application/json: { schema: { $ref: '#/components/schemas/Merchant' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
components:
  parameters:
    CategoryID:
      name: categoryId
      in: query
      description: A category of either level.
      schema: { type: string, maxLength: 64 }
    OpenNow: { name: openNow, in: query, schema: { type: boolean } }
    RadiusKm: { name: radiusKm, in: query, schema: { $ref: '#/components/schemas/Radius' } }
  schemas:
    MerchantSort: { type: string, enum: [default, newest, nearest] }
    Radius: { type: integer, enum: [1, 2, 5, 10] }
    OpeningInterval:
      type: object
      description: Phnom Penh time. An interval whose close is not after its open ends on the next day.
      required: [open, close]
      properties:
        open: { type: string, maxLength: 5, pattern: '^([01]\d|2[0-3]):[0-5]\d$' }
        close: { type: string, maxLength: 5, pattern: '^(([01]\d|2[0-3]):[0-5]\d|24:00)$' }
    WeeklyHours:
      type: array
      description: The intervals of each weekday, Monday first. A closed day has none.
      minItems: 7
      maxItems: 7
      items: { type: array, maxItems: 4, items: { $ref: '#/components/schemas/OpeningInterval' } }
    MerchantSummary:
      type: object
      required: [id, name, categoryId, areaId, recommended]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        nameHighlights:
          type: array
          description: The parts of the name that match the query.
          items: { $ref: '#/components/schemas/TextRange' }
        categoryId: { type: string }
        areaId: { type: string }
        recommended: { type: boolean }
        location: { $ref: 'common.yaml#/components/schemas/Coordinates' }
        hours: { $ref: '#/components/schemas/WeeklyHours' }
        cover: { $ref: 'common.yaml#/components/schemas/Image' }
        rating: { $ref: 'common.yaml#/components/schemas/Rating' }
    TextRange:
      type: object
      description: Code point offsets; end is exclusive.
      required: [start, end]
      properties:
        start: { type: integer }
        end: { type: integer }
    Merchant:
      allOf:
        - $ref: '#/components/schemas/MerchantSummary'
        - type: object
          required: [phones, ambienceImages, menuImages, products, ownership]
          properties:
            englishName: { type: string }
            khmerName: { type: string }
            address: { type: string }
            englishAddress: { type: string }
            intro: { type: string }
            scope: { type: string }
            phones: { type: array, description: E.164 numbers., items: { type: string } }
            ambienceImages: { type: array, items: { $ref: 'common.yaml#/components/schemas/Image' } }
            menuImages: { type: array, items: { $ref: 'common.yaml#/components/schemas/Image' } }
            products: { type: array, items: { $ref: '#/components/schemas/Product' } }
            ownership: { $ref: '#/components/schemas/Ownership' }
    Ownership:
      type: string
      description: Who owns the merchant, as seen by the caller.
      enum: [unclaimed, viewer, other]
    Product:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        priceText: { type: string }
        image: { $ref: 'common.yaml#/components/schemas/Image' }
    MerchantPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MerchantSummary' } }
        nextCursor: { type: string, nullable: true }
        correctedQuery: { type: string, description: The term that was searched because the query matched nothing. }
    MerchantCounts:
      type: object
      required: [total, unlocated, byArea]
      properties:
        total: { type: integer, description: The length of the list under the same filters. }
        unlocated: { type: integer, description: How many of the total have no location. }
        byArea:
          type: object
          description: Matches by area id under every filter except areaIds. An area with none is omitted.
          additionalProperties: { type: integer }
    MerchantMarkers:
      type: object
      required: [merchants, clusters]
      properties:
        merchants: { type: array, items: { $ref: '#/components/schemas/MerchantSummary' } }
        clusters: { type: array, items: { $ref: 'common.yaml#/components/schemas/Cluster' } }
