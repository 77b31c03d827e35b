paths:
  reports:
    post:
      operationId: createReport
      summary: Report content or a poster; no session is needed
      description: A second report of the same target from one installation fails with `already_reported`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReportInput' } } }
      responses:
        '204': { description: The report is recorded. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  myBlocks:
    get:
      operationId: listBlockedUsers
      summary: The users whom the member blocks, last blocked first
      parameters:
        - $ref: 'common.yaml#/components/parameters/Cursor'
        - $ref: 'common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: One page of users.
          content: { application/json: { schema: { $ref: '#/components/schemas/BlockedUserPage' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  myBlock:
    put:
      operationId: blockUser
      summary: Hide a user's content from the member
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
      responses:
        '204': { description: The user is blocked. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
    delete:
      operationId: unblockUser
      summary: Show a user's content to the member again
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
      responses:
        '204': { description: The user is not blocked. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
components:
  schemas:
    ReportTargetType:
      type: string
      enum: [post, user, merchant, attraction, agency_listing]
    ReportReason:
      type: string
      enum: [false_information, harassment, spam, fraud, illegal, minor_safety, violent_threat, other]
    ReportInput:
      type: object
      required: [installationId, targetType, targetId, reason]
      properties:
        installationId: { type: string, format: uuid }
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/ReportReason' }
        note: { type: string, maxLength: 1000, description: At most 300 characters after trimming. }
    BlockedUser:
      type: object
      required: [id, nickname, blockedAt]
      properties:
        id: { type: string, format: uuid }
        nickname: { type: string }
        blockedAt: { type: string, format: date-time }
    BlockedUserPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BlockedUser' } }
        nextCursor: { type: string, nullable: true }
