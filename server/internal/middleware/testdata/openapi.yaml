openapi: 3.0.3
info: { title: Middleware test, version: 1.0.0 }
paths:
  /me/notes:
    get: { responses: &responses { '200': { description: Success. } } }
  /admin/notes/{id}:
    get:
      parameters: [{ name: id, in: path, required: true, schema: { type: string, format: uuid } }]
      responses: *responses
  /merchants:
    get:
      parameters:
        - { name: query, in: query, schema: { type: string, maxLength: 10 } }
        - { name: X-User-Location, in: header, schema: { type: string, pattern: '^[0-9.,]+$' } }
      responses: *responses
  /reviews:
    post:
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - type: object
                  required: [stars]
                  properties:
                    stars: { type: integer, maximum: 5 }
                    text: { type: string }
      responses: *responses
  /imports:
    get: { x-timeout-seconds: 0.01, responses: *responses }
