paths:
  summary:
    get:
      operationId: getModerationSummary
      summary: Counts of the work that waits for a moderator
      responses:
        '200':
          description: The counts.
          content: { application/json: { schema: { $ref: '#/components/schemas/ModerationSummary' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  queue:
    get:
      operationId: listModerationQueue
      summary: Pending posts, oldest first
      parameters:
        - { name: kind, in: query, schema: { $ref: 'posts.yaml#/components/schemas/PostKind' } }
        - $ref: 'common.yaml#/components/parameters/Cursor'
        - $ref: 'common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: One page of posts.
          content: { application/json: { schema: { $ref: '#/components/schemas/ModeratedPostPage' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  post:
    get:
      operationId: getModeratedPost
      summary: One post in any status
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
      responses:
        '200':
          description: The post.
          content: { application/json: { schema: { $ref: '#/components/schemas/ModeratedPost' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  approval:
    post:
      operationId: approvePost
      summary: Publish a pending post
      description: Every decision fails with 409 `stale_revision` or `invalid_transition` if the post has changed.
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PostApproval' } } }
      responses:
        '204': { description: The post is published. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  rejection:
    post:
      operationId: rejectPost
      summary: Reject a pending post
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PostRejection' } } }
      responses:
        '204': { description: The post is rejected. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  removal:
    post:
      operationId: removePost
      summary: Take down a published post
      description: An approved shop application or nickname has been applied and cannot be removed.
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PostRejection' } } }
      responses:
        '204': { description: The post is removed. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  reports:
    get:
      operationId: listReports
      summary: Open reports, urgent ones first and then oldest first, or resolved reports, last resolved first
      parameters:
        - { name: resolved, in: query, schema: { type: boolean } }
        - $ref: 'common.yaml#/components/parameters/Cursor'
        - $ref: 'common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: One page of reports.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReportPage' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  reportResolution:
    post:
      operationId: resolveReport
      summary: Dismiss a report, remove the reported post or suspend its poster
      description: >-
        A removal or suspension also resolves the other open reports of the same target.
        A resolved report fails with 409 `report_already_resolved`.
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReportDecision' } } }
      responses:
        '204': { description: The report is resolved. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  users:
    get:
      operationId: listUsers
      summary: Find users by nickname, phone number, email address or id, newest first
      parameters:
        - $ref: 'common.yaml#/components/parameters/Query'
        - { name: suspended, in: query, schema: { type: boolean } }
        - $ref: 'common.yaml#/components/parameters/Cursor'
        - $ref: 'common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: One page of users.
          content: { application/json: { schema: { $ref: '#/components/schemas/UserRecordPage' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  userPosts:
    get:
      operationId: listUserPosts
      summary: One user's posts in every status, last submitted first
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
        - $ref: 'common.yaml#/components/parameters/Cursor'
        - $ref: 'common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: One page of posts.
          content: { application/json: { schema: { $ref: '#/components/schemas/ModeratedPostPage' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  userSuspension:
    put:
      operationId: suspendUser
      summary: Hide a member's posts and stop the member from posting
      description: A moderator cannot be suspended, which fails with 409 `cannot_suspend_staff`.
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [reason]
              properties:
                reason: { $ref: '#/components/schemas/ModerationReason' }
      responses:
        '204': { description: The user is suspended. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
    delete:
      operationId: restoreUser
      summary: End a suspension
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
      responses:
        '204': { description: The user is not suspended. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  auditEntries:
    get:
      operationId: listAuditEntries
      summary: Staff actions, newest first
      parameters:
        - { name: actorId, in: query, schema: { type: string, format: uuid } }
        - { name: targetId, in: query, schema: { type: string, maxLength: 100 } }
        - $ref: 'common.yaml#/components/parameters/Cursor'
        - $ref: 'common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: One page of entries.
          content: { application/json: { schema: { $ref: '#/components/schemas/AuditEntryPage' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
components:
  schemas:
    ModerationReason:
      type: string
      description: The user concerned reads it.
      maxLength: 200
    PendingCount:
      type: object
      required: [kind, count, oldestSubmittedAt]
      properties:
        kind: { $ref: 'posts.yaml#/components/schemas/PostKind' }
        count: { type: integer }
        oldestSubmittedAt: { type: string, format: date-time }
    ModerationSummary:
      type: object
      required: [pendingCounts, openReportCount, urgentReportCount]
      properties:
        pendingCounts:
          type: array
          description: Only the kinds that have pending posts.
          items: { $ref: '#/components/schemas/PendingCount' }
        openReportCount: { type: integer }
        urgentReportCount: { type: integer }
    PostField:
      type: object
      description: One value that is specific to the post's kind, labelled and formatted in Chinese.
      required: [label, value]
      properties:
        label: { type: string }
        value: { type: string }
        previousValue: { type: string, description: For a change to live data; the value at submission. }
        images: { type: array, items: { $ref: 'common.yaml#/components/schemas/Image' } }
        previousImages: { type: array, items: { $ref: 'common.yaml#/components/schemas/Image' } }
    PostContent:
      type: object
      description: Everything that the author submitted, in one shape for every kind.
      required: [title, body, images, fields]
      properties:
        title: { type: string }
        body: { type: string }
        images:
          type: array
          description: The images that no field shows.
          items: { $ref: 'common.yaml#/components/schemas/Image' }
        fields: { type: array, items: { $ref: '#/components/schemas/PostField' } }
    ModeratedPost:
      type: object
      required: [state, content]
      properties:
        state: { $ref: 'posts.yaml#/components/schemas/PostState' }
        content: { $ref: '#/components/schemas/PostContent' }
        author: { $ref: '#/components/schemas/UserRecord' }
    ModeratedPostPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ModeratedPost' } }
        nextCursor: { type: string, nullable: true }
    PostApproval:
      type: object
      required: [revision]
      properties:
        revision: { type: integer, minimum: 1, description: The revision that the moderator saw. }
    PostRejection:
      type: object
      required: [revision, reason]
      properties:
        revision: { type: integer, minimum: 1, description: The revision that the moderator saw. }
        reason: { $ref: '#/components/schemas/ModerationReason' }
    UserRecord:
      type: object
      required: [id, nickname, isModerator, createdAt, publishedPostCount, rejectionCount, reportCount]
      properties:
        id: { type: string, format: uuid }
        nickname: { type: string }
        phone: { type: string }
        email: { type: string }
        isModerator: { type: boolean }
        createdAt: { type: string, format: date-time }
        suspendedAt: { type: string, format: date-time }
        suspensionReason: { type: string }
        publishedPostCount: { type: integer }
        rejectionCount: { type: integer, description: Rejections and removals of posts that still exist. }
        reportCount: { type: integer, description: Reports against the user that were not dismissed. }
    UserRecordPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/UserRecord' } }
        nextCursor: { type: string, nullable: true }
    ReportResolution:
      type: string
      enum: [dismissed, removed, suspended]
    Report:
      type: object
      required: [id, targetType, targetId, reason, isUrgent, note, snapshot, createdAt]
      properties:
        id: { type: string, format: uuid }
        targetType: { $ref: 'reports.yaml#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
        reason: { $ref: 'reports.yaml#/components/schemas/ReportReason' }
        isUrgent: { type: boolean, description: The reason is minor safety or a violent threat. }
        note: { type: string }
        snapshot: { $ref: '#/components/schemas/PostContent' }
        snapshotRevision: { type: integer, description: For a post; the revision that the snapshot shows. }
        currentPost: { $ref: '#/components/schemas/ModeratedPost' }
        poster: { $ref: '#/components/schemas/UserRecord' }
        createdAt: { type: string, format: date-time }
        resolution: { $ref: '#/components/schemas/ReportResolution' }
        resolvedAt: { type: string, format: date-time }
    ReportPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Report' } }
        nextCursor: { type: string, nullable: true }
    ReportDecision:
      type: object
      description: Only a dismissal needs no reason. A removal needs a reported post and a suspension a poster.
      required: [resolution]
      properties:
        resolution: { $ref: '#/components/schemas/ReportResolution' }
        reason: { $ref: '#/components/schemas/ModerationReason' }
        revision:
          { type: integer, minimum: 1, description: The revision to remove; the snapshot's by default. }
    AuditEntry:
      type: object
      required: [id, action, targetId, summary, createdAt]
      properties:
        id: { type: string, format: uuid }
        actor: { $ref: 'posts.yaml#/components/schemas/PostAuthor' }
        action: { type: string, description: '`<target type>.<verb>`', example: post.approve }
        targetId: { type: string }
        summary: { type: string }
        createdAt: { type: string, format: date-time }
    AuditEntryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
        nextCursor: { type: string, nullable: true }
