paths:
  imports:
    post:
      operationId: importMerchants
      summary: Create and update merchants from an XLSX or CSV file
      description: A fault of the file is an entry of the report's errors, and then nothing is written.
      x-timeout-seconds: 180
      parameters:
        - { name: dryRun, in: query, required: true, schema: { type: boolean } }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '200':
          description: What the import changed, or would change.
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportReport' } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
  template:
    get:
      operationId: getMerchantImportTemplate
      summary: An empty XLSX workbook with the import's columns, categories and areas
      responses:
        '200':
          description: The workbook.
          content: { application/octet-stream: { schema: { type: string, format: binary } } }
        default: { $ref: 'common.yaml#/components/responses/Failure' }
components:
  schemas:
    ImportReport:
      type: object
      required:
        - isWritten
        - rowCount
        - createdCount
        - updatedCount
        - unchangedCount
        - skippedCount
        - errorCount
        - warningCount
        - errors
        - warnings
      properties:
        isWritten: { type: boolean, description: False after a dry run or an error. }
        rowCount: { type: integer }
        createdCount: { type: integer }
        updatedCount: { type: integer }
        unchangedCount: { type: integer }
        skippedCount: { type: integer, description: Rows whose merchant has an owner. }
        errorCount: { type: integer }
        warningCount: { type: integer }
        errors:
          type: array
          description: At most 10000 of errorCount.
          items: { $ref: '#/components/schemas/ImportIssue' }
        warnings:
          type: array
          description: At most 10000 of warningCount.
          items: { $ref: '#/components/schemas/ImportIssue' }
    ImportIssue:
      type: object
      description: An issue of a whole file or sheet has no rowNumber.
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ImportCode' }
        message: { type: string, description: Technical English. }
        sheetName: { type: string }
        rowNumber: { type: integer }
        column: { type: string }
        value: { type: string, description: The start of the cell's text. }
        otherRowNumber: { type: integer, description: The row that a duplicate repeats. }
    ImportCode:
      type: string
      enum:
        - file_too_large
        - not_unicode
        - legacy_workbook
        - encrypted_workbook
        - corrupt_file
        - misplaced_quote
        - extra_cells
        - missing_header
        - no_rows
        - skipped_sheet
        - missing_column
        - duplicate_column
        - unknown_column
        - blank_cell
        - formula_error
        - garbled_text
        - too_long
        - scientific_notation
        - unknown_category
        - industry_mismatch
        - unknown_city
        - unknown_area
        - invalid_coordinate
        - swapped_coordinates
        - outside_cambodia
        - invalid_phone
        - too_many_phones
        - invalid_hours
        - duplicate_row
        - ambiguous_match
        - possible_duplicate
        - owned_merchant
