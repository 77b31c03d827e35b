paths:
  myImages:
    post:
      operationId: uploadImage
      summary: Upload one JPEG or PNG image of at most 5 MB and 16 megapixels
      description: >-
        The returned URLs are signed and expire. Fails with `image_too_large`, `image_format_unsupported` or
        `image_resolution_too_high`. An image that nothing uses is deleted after 7 days.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: The stored image.
          content: { application/json: { schema: { $ref: 'common.yaml#/components/schemas/Image' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  imageFile:
    get:
      operationId: getImageFile
      summary: The file of a public image, or of any image under a valid signature
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
        - { name: variant, in: path, required: true, schema: { $ref: '#/components/schemas/ImageVariant' } }
        - { name: expires, in: query, schema: { type: integer, format: int64 } }
        - { name: signature, in: query, schema: { type: string, maxLength: 64 } }
      responses:
        '200':
          description: The file.
          headers:
            Cache-Control: { required: true, schema: { type: string } }
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  myPosts:
    get:
      operationId: listMyPosts
      summary: The member's posts in every status, last submitted first
      description: Without `kind`, shop applications and nickname changes are left out.
      parameters:
        - { name: kind, in: query, schema: { $ref: '#/components/schemas/PostKind' } }
        - $ref: 'common.yaml#/components/parameters/Cursor'
        - $ref: 'common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: One page of posts.
          content: { application/json: { schema: { $ref: '#/components/schemas/MyPostPage' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  myPost:
    delete:
      operationId: deleteMyPost
      summary: Delete one of the member's posts, of any kind
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
      responses:
        '204': { description: The post is deleted. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  myNicknameChange:
    get:
      operationId: getNicknameChange
      summary: The member's pending or rejected nickname change
      responses:
        '200':
          description: An object without `change` when there is none.
          content: { application/json: { schema: { $ref: '#/components/schemas/NicknameStatus' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
    put:
      operationId: submitNicknameChange
      summary: Submit a nickname of 2 to 16 characters for moderation
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [nickname]
              properties:
                nickname: { type: string, maxLength: 100 }
      responses:
        '200':
          description: The pending change.
          content: { application/json: { schema: { $ref: '#/components/schemas/NicknameChange' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
components:
  schemas:
    ImageVariant:
      type: string
      enum: [display, thumbnail]
    PostKind:
      type: string
      enum:
        - merchant_review
        - attraction_review
        - guide
        - comment
        - personal_listing
        - wanted_listing
        - classified
        - shop_claim
        - shop_onboarding
        - shop_edit
        - nickname
    PostStatus:
      type: string
      enum: [pending, published, rejected, expired]
    PostState:
      type: object
      required: [id, kind, status, revision, submittedAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/PostKind' }
        parentId:
          { type: string, format: uuid, description: The guide or merchant or attraction that it belongs to. }
        status: { $ref: '#/components/schemas/PostStatus' }
        revision: { type: integer }
        rejectionReason: { type: string }
        submittedAt: { type: string, format: date-time }
        approvedAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
    PostAuthor:
      type: object
      required: [id, nickname]
      properties:
        id: { type: string, format: uuid }
        nickname: { type: string }
    MyPost:
      type: object
      required: [id, state, title, subtitle, excerpt]
      properties:
        id: { type: string, format: uuid }
        state: { $ref: '#/components/schemas/PostState' }
        title: { type: string }
        subtitle: { type: string, description: 'A price, a star rating or a section name; may be empty.' }
        excerpt: { type: string }
        cover: { $ref: 'common.yaml#/components/schemas/Image' }
    MyPostPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MyPost' } }
        nextCursor: { type: string, nullable: true }
    NicknameChange:
      type: object
      required: [nickname, state]
      properties:
        nickname: { type: string }
        state: { $ref: '#/components/schemas/PostState' }
    NicknameStatus:
      type: object
      properties:
        change: { $ref: '#/components/schemas/NicknameChange' }
