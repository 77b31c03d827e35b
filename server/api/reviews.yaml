paths:
  reviews:
    get:
      operationId: listReviews
      summary: The visible reviews of a merchant or an attraction, newest first
      parameters:
        - $ref: '#/components/parameters/ReviewedType'
        - $ref: '#/components/parameters/ReviewedID'
        - { name: filter, in: query, schema: { $ref: '#/components/schemas/ReviewFilter' } }
        - $ref: 'common.yaml#/components/parameters/Cursor'
        - $ref: 'common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: One page of reviews.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReviewPage' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  reviewSummary:
    get:
      operationId: getReviewSummary
      summary: The rating of a merchant or an attraction, and the caller's own review in any status
      parameters:
        - $ref: '#/components/parameters/ReviewedType'
        - $ref: '#/components/parameters/ReviewedID'
      responses:
        '200':
          description: The summary.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReviewSummary' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  myReview:
    put:
      operationId: submitReview
      summary: Submit a review for moderation
      description: If the member has already reviewed the target, that review is replaced and keeps its id.
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReviewInput' } } }
      responses:
        '200':
          description: The state of the review.
          content: { application/json: { schema: { $ref: 'posts.yaml#/components/schemas/PostState' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
components:
  parameters:
    ReviewedType:
      {
        name: targetType,
        in: query,
        required: true,
        schema: { $ref: '#/components/schemas/ReviewTargetType' },
      }
    ReviewedID: { name: targetId, in: query, required: true, schema: { type: string, format: uuid } }
  schemas:
    ReviewTargetType: { type: string, enum: [merchant, attraction] }
    ReviewFilter:
      type: string
      description: Positive is 4 or 5 stars, neutral 3, and negative 1 or 2.
      enum: [all, with_images, positive, neutral, negative]
    ReviewInput:
      type: object
      required: [targetType, targetId, stars, text]
      properties:
        targetType: { $ref: '#/components/schemas/ReviewTargetType' }
        targetId: { type: string, format: uuid }
        stars: { type: integer, minimum: 1, maximum: 5 }
        text: { type: string, maxLength: 10000, description: 4 to 500 code points after trimming. }
        imageIds: { type: array, maxItems: 9, uniqueItems: true, items: { type: string, format: uuid } }
    Review:
      type: object
      required: [id, state, author, stars, text, images]
      properties:
        id: { type: string, format: uuid }
        state: { $ref: 'posts.yaml#/components/schemas/PostState' }
        author: { $ref: 'posts.yaml#/components/schemas/PostAuthor' }
        stars: { type: integer }
        text: { type: string }
        images: { type: array, items: { $ref: 'common.yaml#/components/schemas/Image' } }
    ReviewPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Review' } }
        nextCursor: { type: string, nullable: true }
    ReviewSummary:
      type: object
      required: [targetName, isOwnShop, starCounts, withImagesCount]
      properties:
        targetName: { type: string }
        isOwnShop: { type: boolean, description: The caller owns the merchant and so cannot review it. }
        rating: { $ref: 'common.yaml#/components/schemas/Rating' }
        starCounts:
          type: array
          description: The number of reviews with 1 to 5 stars, in that order.
          minItems: 5
          maxItems: 5
          items: { type: integer }
        withImagesCount: { type: integer }
        ownReview: { $ref: '#/components/schemas/Review' }
