paths:
  guideComments:
    get:
      operationId: listComments
      summary: The visible comments of a guide, newest first, after the caller's own unpublished ones
      description: The comments of a question are its answers.
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
        - $ref: 'common.yaml#/components/parameters/Cursor'
        - $ref: 'common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: One page of comments.
          content: { application/json: { schema: { $ref: '#/components/schemas/CommentPage' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  myComment:
    get:
      operationId: getMyComment
      summary: One of the member's comments in any status
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
      responses:
        '200':
          description: The comment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Comment' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
    put:
      operationId: submitComment
      summary: Submit a new or edited comment for moderation
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CommentInput' } } }
      responses:
        '200':
          description: The state of the comment.
          content: { application/json: { schema: { $ref: 'posts.yaml#/components/schemas/PostState' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
components:
  schemas:
    CommentInput:
      type: object
      required: [guideId, text]
      properties:
        guideId: { type: string, format: uuid }
        text: { type: string, maxLength: 10000, description: 1 to 500 code points after trimming. }
    Comment:
      type: object
      required: [id, state, author, text]
      properties:
        id: { type: string, format: uuid }
        state: { $ref: 'posts.yaml#/components/schemas/PostState' }
        author: { $ref: 'posts.yaml#/components/schemas/PostAuthor' }
        text: { type: string }
    CommentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Comment' } }
        nextCursor: { type: string, nullable: true }
