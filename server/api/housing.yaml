paths:
  listings:
    get:
      operationId: listListings
      summary: Browse or search the listings of one source
      description: A listing without a price follows the others in both price sorts and matches no budget.
      parameters:
        - $ref: '#/components/parameters/ListingSourceFilter'
        - $ref: '#/components/parameters/DealFilter'
        - $ref: 'common.yaml#/components/parameters/Query'
        - $ref: 'common.yaml#/components/parameters/CityFilter'
        - $ref: 'common.yaml#/components/parameters/AreaIDs'
        - $ref: '#/components/parameters/PropertyTypeFilter'
        - $ref: '#/components/parameters/MinPriceFilter'
        - $ref: '#/components/parameters/MaxPriceFilter'
        - $ref: '#/components/parameters/BedroomsFilter'
        - $ref: 'common.yaml#/components/parameters/Viewport'
        - { name: sort, in: query, schema: { $ref: '#/components/schemas/ListingSort' } }
        - $ref: 'common.yaml#/components/parameters/UserLocation'
        - $ref: 'common.yaml#/components/parameters/Cursor'
        - $ref: 'common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: One page of listings.
          content: { application/json: { schema: { $ref: '#/components/schemas/ListingPage' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  listingCounts:
    get:
      operationId: countListings
      summary: Count the listings that match the filters
      parameters:
        - $ref: '#/components/parameters/ListingSourceFilter'
        - $ref: '#/components/parameters/DealFilter'
        - $ref: 'common.yaml#/components/parameters/Query'
        - $ref: 'common.yaml#/components/parameters/CityFilter'
        - $ref: '#/components/parameters/PropertyTypeFilter'
        - $ref: '#/components/parameters/MinPriceFilter'
        - $ref: '#/components/parameters/MaxPriceFilter'
        - $ref: '#/components/parameters/BedroomsFilter'
      responses:
        '200':
          description: The counts.
          content: { application/json: { schema: { $ref: '#/components/schemas/ListingCounts' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  listingMarkers:
    get:
      operationId: listListingMarkers
      summary: Pins and clusters, at most 150 together, for the located agency listings that match the filters
      parameters:
        - $ref: '#/components/parameters/DealFilter'
        - $ref: 'common.yaml#/components/parameters/Query'
        - $ref: 'common.yaml#/components/parameters/CityFilter'
        - $ref: 'common.yaml#/components/parameters/AreaIDs'
        - $ref: '#/components/parameters/PropertyTypeFilter'
        - $ref: '#/components/parameters/MinPriceFilter'
        - $ref: '#/components/parameters/MaxPriceFilter'
        - $ref: '#/components/parameters/BedroomsFilter'
        - $ref: 'common.yaml#/components/parameters/Viewport'
      responses:
        '200':
          description: The markers.
          content: { application/json: { schema: { $ref: '#/components/schemas/ListingMarkers' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  agencyListing:
    get:
      operationId: getAgencyListing
      summary: One listing from the partner feed
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
      responses:
        '200':
          description: The listing.
          content: { application/json: { schema: { $ref: '#/components/schemas/AgencyListing' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  userListing:
    get:
      operationId: getUserListing
      summary: One personal listing or wanted post
      description: The author receives it in every status. A visitor receives masked contact details.
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
      responses:
        '200':
          description: The listing.
          content: { application/json: { schema: { $ref: '#/components/schemas/UserListing' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  ownListing:
    put:
      operationId: submitUserListing
      summary: Create or edit a personal listing or wanted post, which then awaits moderation
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UserListingInput' } } }
      responses:
        '200':
          description: The state of the post.
          content: { application/json: { schema: { $ref: 'posts.yaml#/components/schemas/PostState' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  syncRuns:
    get:
      operationId: listListingSyncRuns
      summary: The latest runs of the partner sync, newest first
      responses:
        '200':
          description: At most 20 runs.
          content: { application/json: { schema: { $ref: '#/components/schemas/ListingSyncRuns' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
    post:
      operationId: runListingSync
      summary: Run the partner sync now and wait for it
      description: Refused with `sync_in_progress` or `partner_feed_unavailable`.
      x-timeout-seconds: 330
      responses:
        '200':
          description: The run, which may have failed.
          content: { application/json: { schema: { $ref: '#/components/schemas/ListingSyncRun' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  hiddenListings:
    get:
      operationId: listHiddenListings
      summary: The agency listings that staff have hidden, latest first
      parameters:
        - $ref: 'common.yaml#/components/parameters/Cursor'
        - $ref: 'common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: One page of hidden listings.
          content: { application/json: { schema: { $ref: '#/components/schemas/HiddenListingPage' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  hiddenListing:
    put:
      operationId: hideAgencyListing
      summary: Hide an agency listing, whatever later syncs deliver
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
      responses:
        '204': { description: Hidden. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
    delete:
      operationId: restoreAgencyListing
      summary: Show a hidden agency listing again
      parameters:
        - $ref: 'common.yaml#/components/parameters/ID'
      responses:
        '204': { description: Restored. }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
components:
  parameters:
    ListingSourceFilter:
      { name: source, in: query, required: true, schema: { $ref: '#/components/schemas/ListingSource' } }
    DealFilter: { name: deal, in: query, schema: { $ref: '#/components/schemas/Deal' } }
    PropertyTypeFilter:
      { name: propertyType, in: query, schema: { $ref: '#/components/schemas/PropertyType' } }
    MinPriceFilter:
      { name: minPriceUsd, in: query, schema: { type: integer, minimum: 0, maximum: 1000000000 } }
    MaxPriceFilter:
      { name: maxPriceUsd, in: query, schema: { type: integer, minimum: 0, maximum: 1000000000 } }
    BedroomsFilter:
      name: bedrooms
      in: query
      description: Bedroom counts, where 0 is a studio and 4 stands for four or more.
      schema: { type: array, maxItems: 5, items: { type: integer, minimum: 0, maximum: 4 } }
  schemas:
    ListingSource: { type: string, enum: [agency, personal, wanted] }
    Deal: { type: string, enum: [rent, sale] }
    PropertyType: { type: string, enum: [apartment, villa, townhouse, shop, office, warehouse, land] }
    ListingSort:
      type: string
      description: Only agency listings have a position, so only they take `nearest` and `bounds`.
      enum: [newest, price_ascending, price_descending, nearest]
    Property:
      type: object
      required: [deal, type, areaId]
      properties:
        deal: { $ref: '#/components/schemas/Deal' }
        type: { $ref: '#/components/schemas/PropertyType' }
        areaId: { type: string, maxLength: 64 }
        priceUsd:
          type: integer
          description: The monthly rent, the sale price or the budget. Absent when negotiable.
          minimum: 1
          maximum: 1000000000
        bedrooms:
          { type: integer, minimum: 0, maximum: 99, description: 0 is a studio. Only homes have rooms. }
        livingRooms: { type: integer, minimum: 0, maximum: 99 }
        bathrooms: { type: integer, minimum: 0, maximum: 99 }
        sizeM2: { type: number, format: double, minimum: 1, maximum: 10000000 }
    ListingPhoto:
      type: object
      description: A partner's URLs are absolute; the others are relative to the API's origin.
      required: [url, thumbnailUrl]
      properties:
        url: { type: string }
        thumbnailUrl: { type: string }
    ListingSummary:
      type: object
      required: [id, source, title, property, tags, updatedAt]
      properties:
        id: { type: string, format: uuid }
        source: { $ref: '#/components/schemas/ListingSource' }
        title: { type: string }
        excerpt: { type: string, description: The start of a wanted post's description. }
        property: { $ref: '#/components/schemas/Property' }
        layout: { type: string, example: 2室1厅2卫 }
        tags: { type: array, items: { type: string } }
        cover: { $ref: '#/components/schemas/ListingPhoto' }
        location: { $ref: 'common.yaml#/components/schemas/Coordinates' }
        updatedAt: { type: string, format: date-time }
    ListingPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ListingSummary' } }
        nextCursor: { type: string, nullable: true }
    ListingCounts:
      type: object
      required: [byArea]
      properties:
        byArea:
          type: object
          description: Matches by area id. An area with none is omitted.
          additionalProperties: { type: integer }
    ListingMarkers:
      type: object
      required: [listings, clusters]
      properties:
        listings: { type: array, items: { $ref: '#/components/schemas/ListingSummary' } }
        clusters: { type: array, items: { $ref: 'common.yaml#/components/schemas/Cluster' } }
    RentReference:
      type: object
      description: The quartiles of at least 10 published rents with the same area and bedroom count.
      required: [listingCount, lowerQuartileUsd, medianUsd, upperQuartileUsd]
      properties:
        listingCount: { type: integer }
        lowerQuartileUsd: { type: integer }
        medianUsd: { type: integer }
        upperQuartileUsd: { type: integer }
    AgencyListing:
      type: object
      required: [summary, description, photos, agentPhone]
      properties:
        summary: { $ref: '#/components/schemas/ListingSummary' }
        description: { type: string }
        photos: { type: array, items: { $ref: '#/components/schemas/ListingPhoto' } }
        buildingName: { type: string }
        address: { type: string }
        agencyName: { type: string }
        agentName: { type: string }
        agentPhone: { type: string, description: An E.164 number. }
        rentReference: { $ref: '#/components/schemas/RentReference' }
    UserListing:
      type: object
      required: [summary, description, images, contact, author, state]
      properties:
        summary: { $ref: '#/components/schemas/ListingSummary' }
        description: { type: string }
        images: { type: array, items: { $ref: 'common.yaml#/components/schemas/Image' } }
        contact: { $ref: '#/components/schemas/ListingContact' }
        author: { $ref: 'posts.yaml#/components/schemas/PostAuthor' }
        state: { $ref: 'posts.yaml#/components/schemas/PostState' }
        rentReference: { $ref: '#/components/schemas/RentReference' }
    ListingContact:
      type: object
      required: [name, phone, isMasked]
      properties:
        name: { type: string }
        phone: { type: string, description: 'An E.164 number, or display text when masked.' }
        telegram: { type: string, description: 'A username without @, or display text when masked.' }
        isMasked: { type: boolean }
    UserListingInput:
      type: object
      required: [isWanted, title, description, property, contactName, phone, imageIds]
      properties:
        isWanted: { type: boolean, description: Whether the author seeks the property rather than offers it. }
        title: { type: string, maxLength: 200, description: 4 to 40 characters after trimming. }
        description: { type: string, maxLength: 4000, description: 10 to 2000 characters after trimming. }
        property: { $ref: '#/components/schemas/Property' }
        contactName: { type: string, maxLength: 100, description: 1 to 20 characters after trimming. }
        phone: { type: string, maxLength: 64 }
        telegram: { type: string, maxLength: 100 }
        imageIds: { type: array, maxItems: 9, uniqueItems: true, items: { type: string, format: uuid } }
    ListingSyncRun:
      type: object
      required:
        [
          id,
          startedAt,
          finishedAt,
          createdCount,
          updatedCount,
          unchangedCount,
          withdrawnCount,
          skippedCount,
          skippedRows,
        ]
      properties:
        id: { type: string, format: uuid }
        startedAt: { type: string, format: date-time }
        finishedAt: { type: string, format: date-time }
        failure: { $ref: '#/components/schemas/ListingSyncFailure' }
        createdCount: { type: integer }
        updatedCount: { type: integer }
        unchangedCount: { type: integer }
        withdrawnCount: { type: integer }
        skippedCount: { type: integer }
        skippedRows:
          type: array
          description: The first 200 skipped rows.
          items: { $ref: '#/components/schemas/SkippedListingRow' }
    ListingSyncFailure:
      type: object
      description: Why a run changed nothing.
      required: [code, message]
      properties:
        code: { type: string, enum: [feed_error, feed_truncated, feed_empty, storage_error] }
        message: { type: string, description: Technical English for the partner's engineers. }
    SkippedListingRow:
      type: object
      required: [rowNumber, externalId, field, message]
      properties:
        rowNumber: { type: integer, description: 'The position in the whole feed, from 1.' }
        externalId: { type: string }
        field: { type: string, description: The property of the partner format. }
        message: { type: string, description: Technical English for the partner's engineers. }
    ListingSyncRuns:
      type: object
      required: [isConfigured, items]
      properties:
        isConfigured: { type: boolean, description: Whether the server has a partner feed. }
        items: { type: array, items: { $ref: '#/components/schemas/ListingSyncRun' } }
    HiddenListing:
      type: object
      required: [id, title, hiddenAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        hiddenAt: { type: string, format: date-time }
    HiddenListingPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/HiddenListing' } }
        nextCursor: { type: string, nullable: true }
