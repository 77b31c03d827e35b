paths:
  trendingTerms:
    get:
      operationId: listTrendingTerms
      summary: Terms pinned by editors, then the most searched published names
      responses:
        '200':
          description: At most 10 terms.
          content: { application/json: { schema: { $ref: '#/components/schemas/SearchTerms' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
    post:
      operationId: countSearch
      summary: Count one submitted search anonymously
      description: The query is discarded unless it is the name of a category or of an active merchant.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [query]
              properties:
                query: { type: string, maxLength: 100 }
      responses:
        '204': { description: Counted or discarded. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  suggestions:
    get:
      operationId: listSuggestions
      summary: Category and merchant names that match a partly typed query
      parameters:
        - $ref: 'common.yaml#/components/parameters/Query'
        - $ref: 'common.yaml#/components/parameters/CityFilter'
      responses:
        '200':
          description: At most 10 terms.
          content: { application/json: { schema: { $ref: '#/components/schemas/SearchTerms' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  products:
    get:
      operationId: searchProducts
      summary: Products of active merchants that match the query
      parameters:
        - $ref: 'common.yaml#/components/parameters/Query'
        - $ref: 'common.yaml#/components/parameters/CityFilter'
        - $ref: 'common.yaml#/components/parameters/Cursor'
        - $ref: 'common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: One page of products.
          content: { application/json: { schema: { $ref: '#/components/schemas/ProductMatchPage' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  content:
    get:
      operationId: searchContent
      summary: The best few matches of each content type
      parameters:
        - $ref: 'common.yaml#/components/parameters/Query'
      responses:
        '200':
          description: The matches, grouped by type.
          content: { application/json: { schema: { $ref: '#/components/schemas/ContentMatches' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  pinnedTerms:
    get:
      operationId: listPinnedSearchTerms
      summary: The terms that lead the trending list, in display order
      responses:
        '200':
          description: The pinned terms.
          content: { application/json: { schema: { $ref: '#/components/schemas/PinnedSearchTerms' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
    put:
      operationId: replacePinnedSearchTerms
      summary: Replace the pinned terms
      parameters:
        - $ref: 'common.yaml#/components/parameters/BaseVersion'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [items]
              properties:
                items: { type: array, maxItems: 10, items: { type: string, maxLength: 20 } }
      responses:
        '200':
          description: The pinned terms, trimmed and without blanks or repeats.
          content: { application/json: { schema: { $ref: '#/components/schemas/PinnedSearchTerms' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
components:
  schemas:
    SearchTerms:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { type: string } }
    PinnedSearchTerms:
      allOf:
        - $ref: '#/components/schemas/SearchTerms'
        - type: object
          required: [version]
          properties:
            version: { $ref: 'common.yaml#/components/schemas/ContentVersion' }
    ProductMatch:
      allOf:
        - $ref: 'merchants.yaml#/components/schemas/Product'
        - type: object
          required: [merchantId, merchantName, categoryId]
          properties:
            merchantId: { type: string, format: uuid }
            merchantName: { type: string }
            categoryId: { type: string }
    ProductMatchPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ProductMatch' } }
        nextCursor: { type: string, nullable: true }
    ContentType:
      type: string
      enum: [guide, attraction, website, agency_listing, user_listing, classified]
    ContentMatch:
      type: object
      required: [type, id, title]
      properties:
        type: { $ref: '#/components/schemas/ContentType' }
        id: { type: string, format: uuid }
        title: { type: string }
    ContentMatches:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ContentMatch' } }
