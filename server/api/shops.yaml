paths:
  myShops:
    get:
      operationId: listMyShops
      summary: The merchants that the member owns, hidden ones included
      responses:
        '200':
          description: The shops, by name.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShopList' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  similarShops:
    get:
      operationId: listSimilarShops
      summary: Active merchants that a new shop with this name and phone may duplicate
      parameters:
        - { name: name, in: query, required: true, schema: { type: string, maxLength: 200 } }
        - {
            name: city,
            in: query,
            required: true,
            schema: { $ref: 'common.yaml#/components/schemas/CityID' },
          }
        - { name: phone, in: query, schema: { type: string, maxLength: 100 } }
      responses:
        '200':
          description: At most 8 merchants, the likeliest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShopList' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  shopApplications:
    get:
      operationId: listShopApplications
      summary: The member's claims, onboardings and edits, last submitted first
      parameters:
        - $ref: 'common.yaml#/components/parameters/Cursor'
        - $ref: 'common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: One page of applications.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShopApplicationPage' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  shopClaim:
    parameters:
      - $ref: 'common.yaml#/components/parameters/ID'
    get:
      operationId: getShopClaim
      summary: An active merchant with the member's pending or rejected claim to it, if any
      responses:
        '200':
          description: The content of the claim form.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShopClaim' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
    put:
      operationId: submitShopClaim
      summary: Claim a merchant, replacing the member's pending or rejected claim to it
      description: Fails with `shop_already_claimed` if the merchant has an owner.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ShopEvidence' } } }
      responses:
        '200':
          description: The moderation state.
          content: { application/json: { schema: { $ref: 'posts.yaml#/components/schemas/PostState' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  shopEdit:
    parameters:
      - $ref: 'common.yaml#/components/parameters/ID'
    get:
      operationId: getShopEdit
      summary: The live profile of the member's shop, overlaid with their pending or rejected edit
      responses:
        '200':
          description: The content of the edit form.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShopEdit' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
    put:
      operationId: submitShopEdit
      summary: Submit a profile; approval applies the fields that differ from the live profile now
      description: Fails with `shop_not_owned` or `shop_unchanged`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ShopProfile' } } }
      responses:
        '200':
          description: The moderation state.
          content: { application/json: { schema: { $ref: 'posts.yaml#/components/schemas/PostState' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  shopOnboarding:
    parameters:
      - $ref: 'common.yaml#/components/parameters/ID'
    get:
      operationId: getShopOnboarding
      summary: One of the member's applications to list a new shop
      responses:
        '200':
          description: The content of the onboarding form.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShopOnboarding' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
    put:
      operationId: submitShopOnboarding
      summary: Create or edit an application to list a new shop
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ShopOnboardingInput' } } }
      responses:
        '200':
          description: The moderation state.
          content: { application/json: { schema: { $ref: 'posts.yaml#/components/schemas/PostState' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
components:
  schemas:
    Shop:
      type: object
      required: [id, name, categoryId, areaId, address, ownership, isHidden]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        categoryId: { type: string }
        areaId: { type: string }
        address: { type: string }
        cover: { $ref: 'common.yaml#/components/schemas/Image' }
        ownership: { $ref: 'merchants.yaml#/components/schemas/Ownership' }
        isHidden: { type: boolean }
    ShopList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Shop' } }
    ShopProfile:
      type: object
      description: Everything that an owner may set. An unknown text is empty.
      additionalProperties: false
      required:
        [
          name,
          englishName,
          khmerName,
          categoryId,
          areaId,
          address,
          englishAddress,
          phones,
          intro,
          scope,
          ambienceImageIds,
          menuImageIds,
          products,
        ]
      properties:
        name: { type: string, maxLength: 400 }
        englishName: { type: string, maxLength: 400 }
        khmerName: { type: string, maxLength: 400 }
        categoryId: { type: string, maxLength: 64 }
        areaId: { type: string, maxLength: 64 }
        address: { type: string, maxLength: 600 }
        englishAddress: { type: string, maxLength: 600 }
        location: { $ref: 'common.yaml#/components/schemas/Coordinates' }
        hours: { $ref: 'merchants.yaml#/components/schemas/WeeklyHours' }
        phones: { type: array, maxItems: 10, items: { type: string, maxLength: 100 } }
        intro: { type: string, maxLength: 4000 }
        scope: { type: string, maxLength: 1000 }
        coverImageId: { type: string, format: uuid }
        ambienceImageIds: { $ref: '#/components/schemas/ShopAlbum' }
        menuImageIds: { $ref: '#/components/schemas/ShopAlbum' }
        products: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/ShopProduct' } }
    ShopAlbum: { type: array, maxItems: 12, uniqueItems: true, items: { type: string, format: uuid } }
    ShopProduct:
      type: object
      required: [name, priceText]
      properties:
        name: { type: string, maxLength: 200 }
        priceText: { type: string, maxLength: 100 }
        imageId: { type: string, format: uuid }
    ShopEvidence:
      type: object
      description: Proof that the applicant runs the shop. Only the applicant and staff ever receive it.
      required: [contactName, contactPhone, note, imageIds]
      properties:
        contactName: { type: string, maxLength: 100 }
        contactPhone: { type: string, maxLength: 100 }
        note: { type: string, maxLength: 1000 }
        imageIds:
          { type: array, minItems: 1, maxItems: 6, uniqueItems: true, items: { type: string, format: uuid } }
    ShopFormImages:
      type: array
      description: The images that the form's ids name, with signed URLs.
      items: { $ref: 'common.yaml#/components/schemas/Image' }
    ShopClaim:
      type: object
      required: [shop, images]
      properties:
        shop: { $ref: '#/components/schemas/Shop' }
        state: { $ref: 'posts.yaml#/components/schemas/PostState' }
        evidence: { $ref: '#/components/schemas/ShopEvidence' }
        images: { $ref: '#/components/schemas/ShopFormImages' }
    ShopEdit:
      type: object
      required: [profile, images]
      properties:
        state: { $ref: 'posts.yaml#/components/schemas/PostState' }
        profile: { $ref: '#/components/schemas/ShopProfile' }
        images: { $ref: '#/components/schemas/ShopFormImages' }
    ShopOnboardingInput:
      type: object
      required: [profile, evidence]
      properties:
        profile: { $ref: '#/components/schemas/ShopProfile' }
        evidence: { $ref: '#/components/schemas/ShopEvidence' }
    ShopOnboarding:
      allOf:
        - $ref: '#/components/schemas/ShopOnboardingInput'
        - type: object
          required: [state, images]
          properties:
            state: { $ref: 'posts.yaml#/components/schemas/PostState' }
            images: { $ref: '#/components/schemas/ShopFormImages' }
    ShopApplication:
      type: object
      required: [id, state, shopName, changeSummary]
      properties:
        id: { type: string, format: uuid }
        state: { $ref: 'posts.yaml#/components/schemas/PostState' }
        shopName: { type: string }
        changeSummary: { type: string, description: The Chinese labels of the fields that an edit changes. }
    ShopApplicationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ShopApplication' } }
        nextCursor: { type: string, nullable: true }
