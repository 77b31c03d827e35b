paths:
  merchants:
    get:
      operationId: listAdminMerchants
      summary: Find merchants, hidden ones included, by keyword, phone number, external id or id
      parameters:
        - $ref: 'common.yaml#/components/parameters/Query'
        - $ref: 'common.yaml#/components/parameters/CityFilter'
        - { name: status, in: query, schema: { $ref: '#/components/schemas/AdminMerchantFilter' } }
        - $ref: 'common.yaml#/components/parameters/Cursor'
        - $ref: 'common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: One page of merchants, newest first; with a query, shortest name first.
          content: { application/json: { schema: { $ref: '#/components/schemas/AdminMerchantPage' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  merchant:
    put:
      operationId: saveMerchant
      summary: Create a merchant or replace its profile, without review
      description: The client generates a new merchant's id, so a retry creates it once.
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
        - name: profileVersion
          in: query
          description: The version that was edited, with the rules of the other saves' `baseVersion`.
          schema: { $ref: 'common.yaml#/components/schemas/ContentVersion' }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: 'shops.yaml#/components/schemas/ShopProfile' } } }
      responses:
        '204': { description: The profile is live. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  visibility:
    put:
      operationId: setMerchantVisibility
      summary: Hide a merchant from users, or show it again
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { type: object, required: [hidden], properties: { hidden: { type: boolean } } }
      responses:
        '204': { description: The visibility is set. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  recommendation:
    put:
      operationId: setMerchantRecommendation
      summary: Give or withdraw the editors' badge
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { type: object, required: [recommended], properties: { recommended: { type: boolean } } }
      responses:
        '204': { description: The badge is set. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  owner:
    put:
      operationId: setMerchantOwner
      summary: Give a merchant to a user, or without ownerId make it unclaimed
      description: The new owner's review of the merchant is deleted, as it is when a claim is approved.
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
        - $ref: 'common.yaml#/components/parameters/BaseVersion'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties: { ownerId: { type: string, format: uuid } }
      responses:
        '204': { description: The owner is set. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
components:
  schemas:
    AdminMerchantFilter: { type: string, enum: [recommended, claimed, hidden] }
    AdminMerchant:
      type: object
      required: [id, hidden, recommended, ownerVersion, profile, profileVersion, images]
      properties:
        id: { type: string, format: uuid }
        externalId: { type: string, description: The 编号 of an imported merchant. }
        hidden: { type: boolean }
        recommended: { type: boolean }
        owner: { $ref: 'posts.yaml#/components/schemas/PostAuthor' }
        ownerVersion: { $ref: 'common.yaml#/components/schemas/ContentVersion' }
        profile: { $ref: 'shops.yaml#/components/schemas/ShopProfile' }
        profileVersion: { $ref: 'common.yaml#/components/schemas/ContentVersion' }
        images:
          type: array
          description: The images that the profile's ids name.
          items: { $ref: 'common.yaml#/components/schemas/Image' }
    AdminMerchantPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AdminMerchant' } }
        nextCursor: { type: string, nullable: true }
