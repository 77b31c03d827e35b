paths:
  guides:
    get:
      operationId: listGuides
      summary: Browse or search the visible guides
      description: Nationwide guides match every city. Guides whose title matches the query come first.
      parameters:
        - $ref: 'common.yaml#/components/parameters/Query'
        - $ref: 'common.yaml#/components/parameters/CityFilter'
        - { name: section, in: query, schema: { $ref: '#/components/schemas/GuideSection' } }
        - { name: type, in: query, schema: { $ref: '#/components/schemas/GuideType' } }
        - { name: sort, in: query, schema: { $ref: '#/components/schemas/GuideSort' } }
        - $ref: 'common.yaml#/components/parameters/Cursor'
        - $ref: 'common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: One page of guides.
          content: { application/json: { schema: { $ref: '#/components/schemas/GuidePage' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  guide:
    get:
      operationId: getGuide
      summary: One visible guide, or one of the caller's in any status
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
      responses:
        '200':
          description: The guide.
          content: { application/json: { schema: { $ref: '#/components/schemas/Guide' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  myGuide:
    put:
      operationId: submitGuide
      summary: Submit a new or edited experience or question for moderation
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GuideInput' } } }
      responses:
        '200':
          description: The state of the guide.
          content: { application/json: { schema: { $ref: 'posts.yaml#/components/schemas/PostState' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  myUsefulVote:
    put:
      operationId: setUsefulVote
      summary: Mark the guide with this id as useful, or withdraw the mark
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UsefulVoteInput' } } }
      responses:
        '204': { description: The vote is as requested. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  editorialGuides:
    get:
      operationId: listEditorialGuides
      summary: The editorial guides, most recently updated first
      parameters:
        - $ref: 'common.yaml#/components/parameters/Query'
        - $ref: 'common.yaml#/components/parameters/Cursor'
        - $ref: 'common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: One page of editorial guides.
          content: { application/json: { schema: { $ref: '#/components/schemas/EditorialGuidePage' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  editorialGuide:
    get:
      operationId: getEditorialGuide
      summary: One editorial guide
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
      responses:
        '200':
          description: The guide.
          content: { application/json: { schema: { $ref: '#/components/schemas/EditorialGuide' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
    put:
      operationId: saveEditorialGuide
      summary: Create or replace an editorial guide and publish it at once
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
        - $ref: 'common.yaml#/components/parameters/BaseVersion'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EditorialGuideInput' } } }
      responses:
        '200':
          description: The saved guide.
          content: { application/json: { schema: { $ref: '#/components/schemas/EditorialGuide' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
    delete:
      operationId: deleteEditorialGuide
      summary: Delete an editorial guide with its comments, votes and favorites
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
      responses:
        '204': { description: Deleted. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
components:
  schemas:
    GuideType: { type: string, enum: [experience, question] }
    GuideSection:
      type: string
      enum:
        [
          visa,
          work-permit,
          driving,
          business,
          customs,
          telecom,
          banking,
          utilities,
          health,
          education,
          safety,
          other,
        ]
    GuideSort:
      type: string
      description: '`unanswered` lists only the questions that have no visible answer, newest first.'
      enum: [recommended, newest, unanswered]
    GuideBlockType: { type: string, enum: [heading, paragraph, notice, steps, checklist, facts] }
    GuideBlock:
      type: object
      description: Steps, checklists and facts need items and use `text` as their caption. Other blocks have no items.
      required: [type, text]
      properties:
        type: { $ref: '#/components/schemas/GuideBlockType' }
        text: { type: string, maxLength: 1000 }
        items: { type: array, maxItems: 30, items: { $ref: '#/components/schemas/GuideBlockItem' } }
    GuideBlockItem:
      type: object
      required: [title]
      properties:
        title: { type: string, maxLength: 100, description: Unique within its block. }
        detail: { type: string, maxLength: 500 }
    GuideLink:
      type: object
      required: [title, url, official]
      properties:
        title: { type: string, maxLength: 100 }
        url: { type: string, maxLength: 500, description: An https URL. }
        official: { type: boolean, description: The site belongs to the organization that the title names. }
    GuideInput:
      type: object
      description: A guide without a city is nationwide.
      required: [type, section, title, body]
      properties:
        type: { $ref: '#/components/schemas/GuideType' }
        section: { $ref: '#/components/schemas/GuideSection' }
        city: { $ref: 'common.yaml#/components/schemas/CityID' }
        title: { type: string, maxLength: 1000, description: 4 to 50 code points after trimming. }
        body: { type: string, maxLength: 10000, description: 10 to 5000 code points after trimming. }
        imageIds: { type: array, maxItems: 9, uniqueItems: true, items: { type: string, format: uuid } }
    GuideSummary:
      type: object
      description: A guide without an author is editorial, and one without a city is nationwide.
      required: [id, type, section, title, excerpt, usefulCount, commentCount, updatedAt]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/GuideType' }
        section: { $ref: '#/components/schemas/GuideSection' }
        city: { $ref: 'common.yaml#/components/schemas/CityID' }
        author: { $ref: 'posts.yaml#/components/schemas/PostAuthor' }
        title: { type: string }
        titleHighlights:
          type: array
          description: The parts of the title that match the query.
          items: { $ref: 'merchants.yaml#/components/schemas/TextRange' }
        excerpt: { type: string }
        cover: { $ref: 'common.yaml#/components/schemas/Image' }
        usefulCount: { type: integer }
        commentCount: { type: integer }
        updatedAt: { type: string, format: date-time }
    GuidePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/GuideSummary' } }
        nextCursor: { type: string, nullable: true }
    UsefulVoteInput:
      type: object
      required: [isUseful]
      properties:
        isUseful: { type: boolean }
    Guide:
      type: object
      description: An editorial guide has no author; its text is `blocks`, and `body` is its summary.
      required:
        [id, state, type, section, title, body, blocks, links, images, usefulCount, commentCount, isUseful]
      properties:
        id: { type: string, format: uuid }
        state: { $ref: 'posts.yaml#/components/schemas/PostState' }
        type: { $ref: '#/components/schemas/GuideType' }
        section: { $ref: '#/components/schemas/GuideSection' }
        city: { $ref: 'common.yaml#/components/schemas/CityID' }
        author: { $ref: 'posts.yaml#/components/schemas/PostAuthor' }
        title: { type: string }
        body: { type: string }
        blocks: { type: array, items: { $ref: '#/components/schemas/GuideBlock' } }
        links: { type: array, items: { $ref: '#/components/schemas/GuideLink' } }
        images: { type: array, items: { $ref: 'common.yaml#/components/schemas/Image' } }
        usefulCount: { type: integer }
        commentCount: { type: integer }
        isUseful: { type: boolean, description: The caller has marked the guide as useful. }
    EditorialGuideContent:
      type: object
      required: [section, title, summary, blocks, links]
      properties:
        section: { $ref: '#/components/schemas/GuideSection' }
        city: { $ref: 'common.yaml#/components/schemas/CityID' }
        title: { type: string, maxLength: 1000, description: 4 to 50 code points after trimming. }
        summary:
          { type: string, maxLength: 1000, description: 4 to 80 code points after trimming. Lists show it. }
        blocks: { type: array, minItems: 1, maxItems: 60, items: { $ref: '#/components/schemas/GuideBlock' } }
        links: { type: array, maxItems: 10, items: { $ref: '#/components/schemas/GuideLink' } }
    EditorialGuideInput:
      allOf:
        - $ref: '#/components/schemas/EditorialGuideContent'
        - type: object
          properties:
            imageIds: { type: array, maxItems: 9, uniqueItems: true, items: { type: string, format: uuid } }
    EditorialGuide:
      allOf:
        - $ref: '#/components/schemas/EditorialGuideContent'
        - type: object
          required: [id, version, images, usefulCount, updatedAt]
          properties:
            id: { type: string, format: uuid }
            version: { $ref: 'common.yaml#/components/schemas/ContentVersion' }
            images: { type: array, items: { $ref: 'common.yaml#/components/schemas/Image' } }
            usefulCount: { type: integer }
            updatedAt: { type: string, format: date-time }
    EditorialGuidePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/EditorialGuide' } }
        nextCursor: { type: string, nullable: true }
