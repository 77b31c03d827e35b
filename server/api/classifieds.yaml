paths:
  classifieds:
    get:
      operationId: listClassifieds
      summary: Published classifieds that have not expired, last approved first
      parameters:
        - { name: category, in: query, schema: { $ref: '#/components/schemas/ClassifiedCategory' } }
        - $ref: 'common.yaml#/components/parameters/CityFilter'
        - $ref: 'common.yaml#/components/parameters/Query'
        - $ref: 'common.yaml#/components/parameters/Cursor'
        - $ref: 'common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: One page of classifieds.
          content: { application/json: { schema: { $ref: '#/components/schemas/ClassifiedPage' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  classified:
    get:
      operationId: getClassified
      summary: One visible classified, or the caller's own in any status
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
      responses:
        '200':
          description: The classified.
          content: { application/json: { schema: { $ref: '#/components/schemas/Classified' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  myClassified:
    put:
      operationId: submitClassified
      summary: Create, edit or resubmit a classified, which stays valid for 30 days after approval
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClassifiedInput' } } }
      responses:
        '200':
          description: The moderation state.
          content: { application/json: { schema: { $ref: 'posts.yaml#/components/schemas/PostState' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
components:
  schemas:
    ClassifiedCategory: { type: string, enum: [secondhand, job, wanted] }
    ClassifiedInput:
      type: object
      description: A phone or a Telegram username is required. A job also needs employer, workplace and priceText.
      required: [category, city, title, body, imageIds]
      properties:
        category: { $ref: '#/components/schemas/ClassifiedCategory' }
        city: { $ref: 'common.yaml#/components/schemas/CityID' }
        title: { type: string, maxLength: 200, description: 4 to 40 characters after trimming. }
        body: { type: string, maxLength: 4000, description: 10 to 2000 characters after trimming. }
        priceText:
          { type: string, maxLength: 100, description: The price or pay or budget; up to 30 characters. }
        employer: { type: string, maxLength: 200, description: Ignored unless the category is job. }
        workplace: { type: string, maxLength: 200, description: Ignored unless the category is job. }
        phone: { type: string, maxLength: 100 }
        telegram: { type: string, maxLength: 100 }
        imageIds: { type: array, maxItems: 6, uniqueItems: true, items: { type: string, format: uuid } }
    ClassifiedSummary:
      type: object
      required: [id, category, city, title, excerpt, approvedAt]
      properties:
        id: { type: string, format: uuid }
        category: { $ref: '#/components/schemas/ClassifiedCategory' }
        city: { $ref: 'common.yaml#/components/schemas/CityID' }
        title: { type: string }
        excerpt: { type: string }
        priceText: { type: string }
        employer: { type: string }
        cover: { $ref: 'common.yaml#/components/schemas/Image' }
        approvedAt: { type: string, format: date-time }
    ClassifiedPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ClassifiedSummary' } }
        nextCursor: { type: string, nullable: true }
    Classified:
      type: object
      required: [id, state, author, category, city, title, body, images]
      properties:
        id: { type: string, format: uuid }
        state: { $ref: 'posts.yaml#/components/schemas/PostState' }
        author: { $ref: 'posts.yaml#/components/schemas/PostAuthor' }
        category: { $ref: '#/components/schemas/ClassifiedCategory' }
        city: { $ref: 'common.yaml#/components/schemas/CityID' }
        title: { type: string }
        body: { type: string }
        priceText: { type: string }
        employer: { type: string }
        workplace: { type: string }
        phone: { type: string, description: An E.164 number. }
        telegram: { type: string, description: A username without the @. }
        images: { type: array, items: { $ref: 'common.yaml#/components/schemas/Image' } }
