paths:
  favorites:
    get:
      operationId: listFavorites
      summary: All visible favorites, newest first
      description: An account has at most 500, so the list is not paged.
      responses:
        '200':
          description: The favorites.
          content: { application/json: { schema: { $ref: '#/components/schemas/FavoriteList' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
    post:
      operationId: mergeFavorites
      summary: Add the favorites that a visitor kept on the phone
      description: Targets that are no longer visible are skipped.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FavoriteMerge' } } }
      responses:
        '200':
          description: The favorites are merged.
          content: { application/json: { schema: { $ref: '#/components/schemas/FavoriteMergeResult' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  favorite:
    put:
      operationId: addFavorite
      summary: Add a favorite
      parameters:
        - {
            name: targetType,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/FavoriteTargetType' },
          }
        - $ref: 'common.yaml#/components/parameters/ID'
      responses:
        '204': { description: The target is a favorite. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
    delete:
      operationId: removeFavorite
      summary: Remove a favorite
      parameters:
        - {
            name: targetType,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/FavoriteTargetType' },
          }
        - $ref: 'common.yaml#/components/parameters/ID'
      responses:
        '204': { description: The target is not a favorite. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
components:
  schemas:
    FavoriteTargetType: { type: string, enum: [merchant, guide] }
    FavoriteReference:
      type: object
      required: [targetType, targetId, createdAt]
      properties:
        targetType: { $ref: '#/components/schemas/FavoriteTargetType' }
        targetId: { type: string, format: uuid }
        createdAt: { type: string, format: date-time, maxLength: 40 }
    Favorite:
      description: Has the merchant or the guide, according to targetType.
      allOf:
        - $ref: '#/components/schemas/FavoriteReference'
        - type: object
          properties:
            merchant: { $ref: 'merchants.yaml#/components/schemas/MerchantSummary' }
            guide: { $ref: 'guides.yaml#/components/schemas/GuideSummary' }
    FavoriteList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Favorite' } }
    FavoriteMerge:
      type: object
      required: [items]
      properties:
        items: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/FavoriteReference' } }
    FavoriteMergeResult:
      type: object
      required: [overflowIds]
      properties:
        overflowIds:
          type: array
          description: The targets that did not fit under the account's limit.
          items: { type: string, format: uuid }
