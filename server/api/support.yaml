paths:
  feedback:
    put:
      operationId: submitFeedback
      summary: Send feedback, signed in or not
      description: The client generates the id, so a retry is stored once.
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FeedbackSubmission' } } }
      responses:
        '204': { description: The feedback is stored. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  supportChannels:
    get:
      operationId: listSupportChannels
      summary: The ways to reach a person
      responses:
        '200':
          description: The channels in display order.
          content: { application/json: { schema: { $ref: '#/components/schemas/SupportChannelSettings' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  feedbackList:
    get:
      operationId: listFeedback
      summary: Feedback, newest first
      parameters:
        - { name: handled, in: query, schema: { type: boolean } }
        - $ref: 'common.yaml#/components/parameters/Cursor'
        - $ref: 'common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: One page of feedback.
          content: { application/json: { schema: { $ref: '#/components/schemas/FeedbackPage' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  feedbackStatus:
    put:
      operationId: setFeedbackStatus
      summary: Mark feedback as handled or reopen it
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FeedbackStatus' } } }
      responses:
        '204': { description: The status is saved. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  supportChannelSettings:
    put:
      operationId: replaceSupportChannels
      summary: Replace all support channels
      parameters:
        - $ref: 'common.yaml#/components/parameters/BaseVersion'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SupportChannelList' } } }
      responses:
        '200':
          description: The channels with normalized values.
          content: { application/json: { schema: { $ref: '#/components/schemas/SupportChannelSettings' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
components:
  schemas:
    FeedbackCategory: { type: string, enum: [suggestion, bug, correction, account, other] }
    FeedbackSubmission:
      type: object
      required: [category, text]
      properties:
        category: { $ref: '#/components/schemas/FeedbackCategory' }
        text: { type: string, description: At least 4 characters after trimming., maxLength: 1000 }
        contact: { type: string, maxLength: 100 }
    Feedback:
      type: object
      required: [id, category, text, handled, createdAt]
      properties:
        id: { type: string, format: uuid }
        category: { $ref: '#/components/schemas/FeedbackCategory' }
        text: { type: string }
        contact: { type: string }
        userId: { type: string, format: uuid }
        nickname: { type: string }
        handled: { type: boolean }
        createdAt: { type: string, format: date-time }
    FeedbackPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Feedback' } }
        nextCursor: { type: string, nullable: true }
    FeedbackStatus:
      type: object
      required: [handled]
      properties:
        handled: { type: boolean }
    SupportChannelKind: { type: string, enum: [phone, telegram, wechat, email] }
    SupportChannel:
      type: object
      required: [kind, value]
      properties:
        kind: { $ref: '#/components/schemas/SupportChannelKind' }
        value: { type: string, description: 'A number, username or address.', minLength: 1, maxLength: 254 }
        note: { type: string, description: 'For example, the service hours.', maxLength: 60 }
    SupportChannelList:
      type: object
      required: [items]
      properties:
        items: { type: array, maxItems: 10, items: { $ref: '#/components/schemas/SupportChannel' } }
    SupportChannelSettings:
      allOf:
        - $ref: '#/components/schemas/SupportChannelList'
        - type: object
          required: [version]
          properties:
            version: { $ref: 'common.yaml#/components/schemas/ContentVersion' }
