paths:
  account:
    get:
      operationId: getAccount
      summary: The signed-in account
      responses:
        '200':
          description: The account.
          content: { application/json: { schema: { $ref: '#/components/schemas/Account' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  session:
    delete:
      operationId: signOut
      summary: Revoke the calling device
      responses:
        '204': { description: The token is no longer valid. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  reauthentication:
    post:
      operationId: reauthenticate
      summary: Prove a current credential before changing one
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Reauthentication' } } }
      responses:
        '204': { description: This device may change credentials for 10 minutes. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  phone:
    put:
      operationId: bindPhone
      summary: Add or change the phone number
      description: Needs a reauthentication on this device within the last 10 minutes.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PhoneBinding' } } }
      responses:
        '204': { description: The number is bound. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  emailBindings:
    post:
      operationId: requestEmailBinding
      summary: Mail a link that adds or changes the email address
      description: Needs a reauthentication on this device within the last 10 minutes.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EmailBinding' } } }
      responses:
        '204': { description: The request was accepted. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  password:
    put:
      operationId: changePassword
      summary: Change the password and sign out every other device
      description: Needs a reauthentication on this device within the last 10 minutes.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordChange' } } }
      responses:
        '204': { description: The password is changed. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  devices:
    get:
      operationId: listDevices
      summary: The signed-in devices, the calling one first
      responses:
        '200':
          description: The devices.
          content: { application/json: { schema: { $ref: '#/components/schemas/DeviceList' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  device:
    delete:
      operationId: revokeDevice
      summary: Sign out one device
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
      responses:
        '204': { description: Its next call returns 401. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  deletion:
    get:
      operationId: getDeletionSummary
      summary: Count what deleting the account removes
      responses:
        '200':
          description: The counts.
          content: { application/json: { schema: { $ref: '#/components/schemas/DeletionSummary' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
    post:
      operationId: deleteAccount
      summary: Delete the account and its content
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DeletionRequest' } } }
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
components:
  schemas:
    AccountRole: { type: string, enum: [member, moderator] }
    Account:
      type: object
      description: An account with an email address also has a password.
      required: [id, nickname, role, suspended, policyAccepted, createdAt]
      properties:
        id: { type: string, format: uuid }
        nickname: { type: string }
        phone: { type: string, description: An E.164 number. }
        email: { type: string }
        role: { $ref: '#/components/schemas/AccountRole' }
        suspended: { type: boolean }
        suspensionReason: { type: string }
        policyAccepted:
          { type: boolean, description: False until the member accepts the latest policy version. }
        createdAt: { type: string, format: date-time }
    Reauthentication:
      type: object
      description: The password, or a code sent to the account's phone.
      minProperties: 1
      maxProperties: 1
      additionalProperties: false
      properties:
        password: { $ref: 'auth.yaml#/components/schemas/Password' }
        code: { $ref: 'auth.yaml#/components/schemas/SmsCode' }
    PhoneBinding:
      type: object
      required: [phone, code]
      properties:
        phone: { $ref: 'auth.yaml#/components/schemas/PhoneInput' }
        code: { $ref: 'auth.yaml#/components/schemas/SmsCode' }
    EmailBinding:
      type: object
      description: An account without a password must choose one; any other keeps its own.
      required: [email]
      properties:
        email: { $ref: 'auth.yaml#/components/schemas/EmailInput' }
        password: { $ref: 'auth.yaml#/components/schemas/Password' }
    PasswordChange:
      type: object
      required: [password]
      properties:
        password: { $ref: 'auth.yaml#/components/schemas/Password' }
    Device:
      type: object
      required: [id, name, platform, current, lastSeenAt, createdAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        platform: { $ref: 'auth.yaml#/components/schemas/DevicePlatform' }
        current: { type: boolean }
        lastSeenAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    DeviceList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Device' } }
    DeletionSummary:
      type: object
      required: [postCount, reviewCount, commentCount, favoriteCount, imageCount, shopCount, deviceCount]
      properties:
        postCount: { type: integer, description: 'Guides, listings, classifieds and shop applications.' }
        reviewCount: { type: integer }
        commentCount: { type: integer }
        favoriteCount: { type: integer }
        imageCount: { type: integer }
        shopCount: { type: integer, description: Shops that stay listed and become unclaimed. }
        deviceCount: { type: integer }
    DeletionRequest:
      type: object
      required: [confirmation]
      properties:
        confirmation: { type: string, description: Exactly 确认删除账号., maxLength: 100 }
