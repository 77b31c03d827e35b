paths:
  policy:
    get:
      operationId: getPolicy
      summary: The latest user agreement and privacy policy
      responses:
        '200':
          description: The latest version.
          content: { application/json: { schema: { $ref: '#/components/schemas/Policy' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  acceptance:
    put:
      operationId: acceptPolicy
      summary: Accept the latest version
      description: Any other version is refused with 409.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PolicyAcceptance' } } }
      responses:
        '204': { description: The acceptance is recorded. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  versions:
    post:
      operationId: publishPolicy
      summary: Publish a version that every member must accept before posting
      description: >-
        Repeating a publication returns the published version. Other text under a published number is refused with 409
        `stale_version`, and a skipped number with 409 `stale_policy_version`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PolicyPublication' } } }
      responses:
        '200':
          description: The new version.
          content: { application/json: { schema: { $ref: '#/components/schemas/Policy' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
components:
  schemas:
    PolicyText:
      type: string
      description: Each line is a paragraph, a heading ("## ") or a list item ("- ").
      minLength: 1
      maxLength: 20000
      pattern: '\S'
    Policy:
      type: object
      required: [version, agreement, privacyPolicy, changeSummary, publishedAt]
      properties:
        version: { type: integer }
        agreement: { $ref: '#/components/schemas/PolicyText' }
        privacyPolicy: { $ref: '#/components/schemas/PolicyText' }
        changeSummary: { type: string }
        publishedAt: { type: string, format: date-time }
    PolicyAcceptance:
      type: object
      required: [version]
      properties:
        version: { type: integer, minimum: 1, maximum: 1000000 }
    PolicyPublication:
      type: object
      required: [version, agreement, privacyPolicy, changeSummary]
      properties:
        version:
          type: integer
          description: The version that was edited, plus one.
          minimum: 1
          maximum: 1000000
        agreement: { $ref: '#/components/schemas/PolicyText' }
        privacyPolicy: { $ref: '#/components/schemas/PolicyText' }
        changeSummary: { type: string, minLength: 1, maxLength: 300, pattern: '\S' }
