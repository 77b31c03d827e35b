paths:
  myNotifications:
    get:
      operationId: listNotifications
      summary: The member's moderation results, newest first
      parameters:
        - $ref: 'common.yaml#/components/parameters/Cursor'
        - $ref: 'common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: One page of notifications.
          content: { application/json: { schema: { $ref: '#/components/schemas/NotificationPage' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  myUnreadCount:
    get:
      operationId: countUnreadNotifications
      summary: The number of unread notifications
      description: >-
        The websocket at /api/v1/notifications/socket sends the same object on connection and after every change.
        Its first message must be `{"token": "<session token>"}`; it closes with code 4401 when the session is invalid.
      responses:
        '200':
          description: The count.
          content: { application/json: { schema: { $ref: '#/components/schemas/UnreadNotifications' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  myReadNotifications:
    post:
      operationId: markNotificationsRead
      summary: Mark the listed notifications as read, or all of them without `ids`
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                ids: { type: array, maxItems: 100, items: { type: string, format: uuid } }
      responses:
        '200':
          description: The remaining count.
          content: { application/json: { schema: { $ref: '#/components/schemas/UnreadNotifications' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
components:
  schemas:
    ModerationResult:
      type: string
      enum: [approved, rejected, removed]
    Notification:
      type: object
      required: [id, result, reason, isRead, createdAt, postTitle, post]
      properties:
        id: { type: string, format: uuid }
        result: { $ref: '#/components/schemas/ModerationResult' }
        reason: { type: string, description: Empty for an approval. }
        isRead: { type: boolean }
        createdAt: { type: string, format: date-time }
        postTitle: { type: string }
        post: { $ref: 'posts.yaml#/components/schemas/PostState' }
    NotificationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string, nullable: true }
    UnreadNotifications:
      type: object
      required: [unreadCount]
      properties:
        unreadCount: { type: integer }
