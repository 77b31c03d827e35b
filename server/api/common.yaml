components:
  parameters:
    ID: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    BaseVersion:
      name: baseVersion
      in: query
      description: >-
        The version that was edited, or `absent` for a creation. If the stored version differs, the answer is 409
        `stale_version`, unless the submitted content is already stored, as after a retry. Without it, the save is
        unconditional.
      schema: { $ref: '#/components/schemas/ContentVersion' }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 1024 } }
    Limit: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 50, default: 20 } }
    Query: { name: query, in: query, schema: { type: string, maxLength: 100 } }
    CityFilter: { name: city, in: query, schema: { $ref: '#/components/schemas/CityID' } }
    AreaIDs:
      name: areaIds
      in: query
      schema: { type: array, maxItems: 50, items: { type: string, maxLength: 64 } }
    UserLocation:
      name: X-User-Location
      in: header
      description: The user's position as `lat,lng`. It is never stored or logged.
      schema: { type: string, maxLength: 48, pattern: '^-?\d{1,2}(\.\d+)?, ?-?\d{1,3}(\.\d+)?$' }
    Viewport:
      name: bounds
      in: query
      description: The visible part of the map as `south,west,north,east`.
      schema: { type: string, maxLength: 100, pattern: '^-?\d{1,3}(\.\d+)?(,-?\d{1,3}(\.\d+)?){3}$' }
  responses:
    Failure:
      description: The request was refused or failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string, description: A stable snake_case identifier. }
        message: { type: string, description: Technical English that is not shown to users. }
        details: { type: array, items: { $ref: '#/components/schemas/FieldViolation' } }
        requestId: { type: string }
    FieldViolation:
      type: object
      required: [field, rule]
      properties:
        field: { type: string }
        rule: { type: string }
    ContentVersion:
      type: string
      maxLength: 64
      description: An opaque value that changes with the content that staff can edit.
    CityID:
      type: string
      enum: [phnom-penh, sihanoukville, siem-reap, kampot, battambang]
    Coordinates:
      type: object
      description: A WGS-84 position.
      required: [lat, lng]
      properties:
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
    Bounds:
      type: object
      required: [south, west, north, east]
      properties:
        south: { type: number, format: double }
        west: { type: number, format: double }
        north: { type: number, format: double }
        east: { type: number, format: double }
    Cluster:
      type: object
      description: Two or more map items in one grid cell.
      required: [location, count, bounds]
      properties:
        location: { $ref: '#/components/schemas/Coordinates' }
        count: { type: integer }
        bounds: { $ref: '#/components/schemas/Bounds' }
    Image:
      type: object
      description: Both URLs are relative to the API's origin.
      required: [id, url, thumbnailUrl, width, height, placeholderColor]
      properties:
        id: { type: string, format: uuid }
        url: { type: string }
        thumbnailUrl: { type: string }
        width: { type: integer }
        height: { type: integer }
        placeholderColor: { type: string, example: '#c8a27a' }
    Rating:
      type: object
      required: [average, count]
      properties:
        average: { type: number, format: double }
        count: { type: integer }
