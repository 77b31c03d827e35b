paths:
  websites:
    get:
      operationId: listWebsites
      summary: Every official website, in display order
      description: The list is not paged, because the app's link check compares a host with all of it.
      responses:
        '200':
          description: The websites.
          content: { application/json: { schema: { $ref: '#/components/schemas/WebsiteList' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  adminWebsite:
    put:
      operationId: saveWebsite
      summary: Create a website under a client-chosen id, or replace its fields
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
        - $ref: 'common.yaml#/components/parameters/BaseVersion'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WebsiteInput' } } }
      responses:
        '200':
          description: The saved website.
          content: { application/json: { schema: { $ref: '#/components/schemas/Website' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
    delete:
      operationId: deleteWebsite
      summary: Remove a website
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
      responses:
        '204': { description: Removed. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
components:
  schemas:
    WebsiteIcon:
      type: string
      enum:
        [
          globe,
          government,
          arrival,
          passport,
          id_card,
          police,
          work,
          tax,
          customs,
          company,
          bank,
          payment,
          car,
          electricity,
          water,
          health,
          school,
          phone,
          ticket,
          airport,
        ]
    WebsiteInput:
      type: object
      required: [category, title, url, operator, icon, keywords, sortOrder]
      properties:
        category:
          { type: string, minLength: 1, maxLength: 20, description: The heading of the website's group. }
        title: { type: string, minLength: 1, maxLength: 40 }
        url:
          type: string
          maxLength: 300
          description: An https URL with an ASCII domain name and no credentials or port.
          example: https://arrival.gov.kh/
        operator: { type: string, minLength: 1, maxLength: 60 }
        icon: { $ref: '#/components/schemas/WebsiteIcon' }
        keywords: { type: string, maxLength: 200, description: Other words that search matches. }
        sortOrder: { type: integer, minimum: 0, maximum: 1000000, description: Lower values come first. }
    Website:
      allOf:
        - $ref: '#/components/schemas/WebsiteInput'
        - type: object
          required: [id, version]
          properties:
            id: { type: string, format: uuid }
            version: { $ref: 'common.yaml#/components/schemas/ContentVersion' }
    WebsiteList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Website' } }
