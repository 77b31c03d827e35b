paths:
  options:
    get:
      operationId: getSignInOptions
      summary: The sign-in methods that this server offers
      responses:
        '200':
          description: The options.
          content: { application/json: { schema: { $ref: '#/components/schemas/SignInOptions' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  smsCodes:
    post:
      operationId: sendSmsCode
      summary: Send a verification code to a mobile number
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SmsCodeRequest' } } }
      responses:
        '200':
          description: The gateway accepted the message.
          content: { application/json: { schema: { $ref: '#/components/schemas/SmsCodeReceipt' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  phoneSessions:
    post:
      operationId: signInWithPhone
      summary: Sign in with an SMS code, creating the account if the number is new
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PhoneSignIn' } } }
      responses:
        '200':
          description: The new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  emailSessions:
    post:
      operationId: signInWithEmail
      summary: Sign in with a verified email address and its password
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EmailSignIn' } } }
      responses:
        '200':
          description: The new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  signUps:
    post:
      operationId: signUpWithEmail
      summary: Mail a link that creates the account
      description: The response is the same whether or not the address has an account.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EmailSignUp' } } }
      responses:
        '204': { description: The request was accepted. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  passwordResets:
    post:
      operationId: requestPasswordReset
      summary: Mail a link that sets a new password
      description: The response is the same whether or not the address has an account.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordResetRequest' } } }
      responses:
        '204': { description: The request was accepted. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
components:
  schemas:
    PhoneInput:
      type: string
      description: A mobile number in any common notation. Without a country code it is read as Cambodian, then Chinese.
      maxLength: 40
    SmsCode: { type: string, maxLength: 6, pattern: '^\d{6}$' }
    EmailInput: { type: string, description: Case and surrounding spaces are ignored., maxLength: 254 }
    Password:
      type: string
      description: A new password has at least 8 characters and at most 72 UTF-8 bytes.
      maxLength: 200
    SignInOptions:
      type: object
      required: [smsRegions]
      properties:
        smsRegions:
          type: array
          description: ISO 3166-1 codes of the regions that receive SMS codes. Empty when no gateway is configured.
          items: { type: string }
    SmsCodeRequest:
      type: object
      required: [phone]
      properties:
        phone: { $ref: '#/components/schemas/PhoneInput' }
    SmsCodeReceipt:
      type: object
      required: [resendAfterSeconds]
      properties:
        resendAfterSeconds: { type: integer }
    DevicePlatform: { type: string, enum: [ios, android, web] }
    DeviceRegistration:
      type: object
      description: Signing in again from one installation replaces its earlier session.
      required: [installationId, name, platform]
      properties:
        installationId: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 100 }
        platform: { $ref: '#/components/schemas/DevicePlatform' }
    SignUpConsent:
      type: object
      description: Both must be true.
      required: [ageConfirmed, policyAccepted]
      properties:
        ageConfirmed: { type: boolean }
        policyAccepted: { type: boolean }
    PhoneSignIn:
      type: object
      required: [phone, code, consent, device]
      properties:
        phone: { $ref: '#/components/schemas/PhoneInput' }
        code: { $ref: '#/components/schemas/SmsCode' }
        consent: { $ref: '#/components/schemas/SignUpConsent' }
        device: { $ref: '#/components/schemas/DeviceRegistration' }
    EmailSignIn:
      type: object
      required: [email, password, device]
      properties:
        email: { $ref: '#/components/schemas/EmailInput' }
        password: { $ref: '#/components/schemas/Password' }
        device: { $ref: '#/components/schemas/DeviceRegistration' }
    EmailSignUp:
      type: object
      required: [email, password, consent]
      properties:
        email: { $ref: '#/components/schemas/EmailInput' }
        password: { $ref: '#/components/schemas/Password' }
        consent: { $ref: '#/components/schemas/SignUpConsent' }
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailInput' }
    Session:
      type: object
      required: [token, account]
      properties:
        token: { type: string }
        account: { $ref: 'accounts.yaml#/components/schemas/Account' }
