openapi: 3.0.3
info:
  title: Tercio API
  version: 1.0.0
  description: |
    Accounts, cloud archive, photos, chat, cigar reports and the catalogue file.
    String lengths count Unicode code points. Timestamps are UTC with milliseconds.
security:
  - bearerAuth: []

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Check that the database answers
      security: []
      responses:
        '200':
          description: The server is healthy.
        default: { $ref: '#/components/responses/Error' }

  /catalogue:
    get:
      operationId: getCatalogue
      summary: Download the catalogue if it is newer than `version`
      security: []
      parameters:
        - name: version
          in: query
          schema: { type: integer, minimum: 0 }
      responses:
        '200':
          description: The newest published catalogue, gzip-compressed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Catalogue' }
        '304':
          description: No newer catalogue is published.
        default: { $ref: '#/components/responses/Error' }

  /reports:
    post:
      operationId: createCigarReport
      summary: Report a cigar that the catalogue lacks
      description: Idempotent by `id`. Rate-limited per client address.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CigarReport' }
      responses:
        '204':
          description: The report is stored.
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/Error' }

  /auth/signup:
    post:
      operationId: signUp
      summary: Create an account and a session
      description: 409 with `email_taken` or `nickname_taken`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '201': { $ref: '#/components/responses/Session' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/Error' }

  /auth/login:
    post:
      operationId: signIn
      summary: Create a session
      description: 401 with `invalid_credentials` for an unknown e-mail and a wrong password alike.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/Error' }

  /auth/logout:
    post:
      operationId: signOut
      summary: Revoke the current session
      responses:
        '204':
          description: The session is revoked.
        default: { $ref: '#/components/responses/Error' }

  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Queue an e-mail with a password reset link
      description: 503 with `password_reset_unavailable` when the server has no `SMTP_URL`.
      security: []
      parameters:
        - name: Accept-Language
          in: header
          description: Selects the language of the e-mail, English or Italian.
          schema: { type: string }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { type: string, maxLength: 254 }
      responses:
        '202':
          description: Accepted, whether or not the account exists.
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/Error' }

  /account:
    delete:
      operationId: deleteAccount
      summary: Remove the account with its records, photos, messages and sessions
      description: 403 with `wrong_password`, because a 401 signs the app out.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [password]
              properties:
                password: { type: string }
      responses:
        '204':
          description: The account is removed.
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/Error' }

  /archive:
    get:
      operationId: getArchive
      summary: List the records changed after `since`, tombstones included
      description: 410 with `cursor_expired` for a cursor of another epoch or ahead of the server.
      parameters:
        - $ref: '#/components/parameters/Since'
        - name: If-None-Match
          in: header
          schema: { type: string }
      responses:
        '200':
          description: Up to 500 records.
          headers:
            ETag: { $ref: '#/components/headers/ETag' }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ArchivePage' }
        '304':
          description: The archive still has the ETag in `If-None-Match`.
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: putArchive
      summary: Store up to 100 changed records
      description: |
        The valid records are stored in one transaction, each only if its `updatedAt` is later than
        the stored one. The invalid ones are listed in `rejected`.
        428 with `etag_required` without `If-Match`; 412 with `etag_stale` if it is stale.
      parameters:
        - name: If-Match
          in: header
          schema: { type: string }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ArchiveChanges' }
      responses:
        '200':
          description: The batch is applied.
          headers:
            ETag: { $ref: '#/components/headers/ETag' }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ArchiveWriteResult' }
        default: { $ref: '#/components/responses/Error' }

  /archive/missing-photos:
    get:
      operationId: getMissingPhotos
      summary: List the photos that live records name and the server lacks
      responses:
        '200':
          description: The media keys to upload.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MissingPhotos' }
        default: { $ref: '#/components/responses/Error' }

  /media/{key}:
    parameters:
      - name: key
        in: path
        required: true
        description: '`<uuid>.jpg`, scoped to the signed-in user.'
        schema: { type: string }
    get:
      operationId: getMedia
      summary: Download a photo
      responses:
        '200':
          description: The photo.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: putMedia
      summary: Upload a JPEG photo of at most 5 MB
      description: 400 with `invalid_photo`; 413 with `body_too_large` or `photo_quota_exceeded`.
      requestBody:
        required: true
        content:
          image/jpeg:
            schema: { type: string, format: binary }
      responses:
        '204':
          description: The photo is stored.
        default: { $ref: '#/components/responses/Error' }

  /chat/messages:
    get:
      operationId: getChatMessages
      summary: List chat messages, oldest first
      description: |
        Without `since`, the latest 100, or the 100 preceding the message id in `before`.
        Polling continues from the `cursor` of a response to a request without `before`.
      parameters:
        - $ref: '#/components/parameters/Since'
        - name: before
          in: query
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: Up to 100 messages.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChatPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createChatMessage
      summary: Send a message, at most one every 3 seconds
      description: Idempotent by `id`. 400 with `message_blocked`; 403 with `user_banned`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewChatMessage' }
      responses:
        '201':
          description: The stored message.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChatMessage' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/Error' }

  /chat/messages/{id}/reports:
    post:
      operationId: reportChatMessage
      summary: Queue a message for staff review
      parameters:
        - name: id
          in: path
          required: true
          schema: { type: string, format: uuid }
      responses:
        '204':
          description: The report is stored.
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    Since:
      name: since
      in: query
      description: The opaque `cursor` of an earlier response.
      schema: { type: string }

  headers:
    ETag:
      required: true
      description: Opaque version of the archive. On a page with `hasMore` it is already stale.
      schema: { type: string }

  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
    RateLimited:
      description: A rate limit is exceeded.
      headers:
        Retry-After:
          required: true
          description: Seconds until the next attempt is allowed.
          schema: { type: integer }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
    Session:
      description: The new session.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/UserSession' }

  schemas:
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          type: string
          description: For developers. Clients word the error for users from `code`.
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - body_too_large
        - rate_limited
        - not_found
        - internal_error
        - unavailable
        - unauthorized
        - invalid_credentials
        - invalid_email
        - invalid_password
        - invalid_nickname
        - email_taken
        - nickname_taken
        - wrong_password
        - password_reset_unavailable
        - cursor_expired
        - etag_required
        - etag_stale
        - invalid_record
        - record_quota_exceeded
        - invalid_photo
        - photo_quota_exceeded
        - invalid_message
        - message_blocked
        - user_banned

    SignUpRequest:
      type: object
      required: [email, password, nickname]
      properties:
        email: { type: string, maxLength: 254, description: Trimmed and case-insensitive. }
        password: { type: string, minLength: 8, description: At most 72 bytes of UTF-8. }
        nickname:
          type: string
          minLength: 2
          maxLength: 24
          description: Trimmed, and unique ignoring case. Letters, digits, spaces and `_.-`.
    SignInRequest:
      type: object
      required: [email, password]
      properties:
        email: { type: string }
        password: { type: string }
    User:
      type: object
      required: [id, email, nickname]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        nickname: { type: string }
    UserSession:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }

    Colour:
      type: string
      enum: [claro, colorado-claro, colorado, colorado-maduro, maduro, oscuro]
    Manufacture:
      type: string
      enum: [hand-made, machine-made, mixed]
    Shape:
      type: string
      enum: [parejo, torpedo, perfecto, figurado, culebra, tuscan]

    PhaseNote:
      type: object
      required: [phase, score, notes]
      properties:
        phase: { type: string, enum: [appearance, coldDraw, first, second, final, overall] }
        score: { type: integer, minimum: 0, maximum: 10, nullable: true }
        notes: { type: string, maxLength: 5000 }
        flavours:
          type: array
          default: []
          maxItems: 60
          description: Flavour ids. Unknown ids are kept, so that a newer app can add some.
          items: { type: string, pattern: '^[a-zA-Z]{1,40}$' }
          x-go-type-skip-optional-pointer: true
          x-omitempty: false
    Tasting:
      type: object
      required:
        - id
        - catalogueCigarId
        - name
        - brand
        - country
        - vitola
        - format
        - colour
        - manufacture
        - ringGauge
        - lengthMm
        - priceCents
        - currency
        - tastedOn
        - photoRemoteKey
        - phases
        - overall
        - finalScore
        - createdAt
        - updatedAt
        - deleted
      properties:
        id: { type: string, format: uuid }
        catalogueCigarId: { type: string, maxLength: 160, nullable: true }
        name: { type: string, minLength: 1, maxLength: 80 }
        brand: { type: string, minLength: 1, maxLength: 80 }
        country: { type: string, pattern: '^([A-Z]{2})?$', description: ISO 3166 code or empty. }
        vitola: { type: string, maxLength: 80 }
        format:
          type: string
          maxLength: 80
          description: Clients translate a `Shape` value and show any other text as it is.
        colour: { nullable: true, allOf: [$ref: '#/components/schemas/Colour'] }
        manufacture: { nullable: true, allOf: [$ref: '#/components/schemas/Manufacture'] }
        ringGauge: { type: integer, minimum: 10, maximum: 120, nullable: true }
        lengthMm: { type: integer, minimum: 20, maximum: 600, nullable: true }
        priceCents: { type: integer, minimum: 0, maximum: 999999999, nullable: true }
        currency: { type: string, pattern: '^[A-Z]{3}$' }
        tastedOn: { type: string, format: date }
        photoRemoteKey: { type: string, nullable: true, description: '`<uuid>.jpg`' }
        phases:
          type: array
          maxItems: 6
          description: At most one note per phase.
          items: { $ref: '#/components/schemas/PhaseNote' }
        overall: { type: string, maxLength: 10000 }
        finalScore:
          type: integer
          minimum: 0
          maximum: 100
          nullable: true
          description: The server recalculates it from `phases`.
        strength: { type: integer, minimum: 1, maximum: 5, nullable: true, default: null }
        draw: { type: string, enum: [tight, good, loose, null], nullable: true, default: null }
        burn: { type: string, enum: [even, wavy, uneven, null], nullable: true, default: null }
        pairing:
          type: string
          maxLength: 80
          default: ''
          x-go-type-skip-optional-pointer: true
          x-omitempty: false
        isFavourite:
          type: boolean
          default: false
          x-go-type-skip-optional-pointer: true
          x-omitempty: false
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        deleted: { type: boolean }
    ListItem:
      type: object
      required: [id, list, catalogueCigarId, label, quantity, addedOn, updatedAt, deleted]
      properties:
        id: { type: string, format: uuid }
        list: { type: string, enum: [toTry, humidor] }
        catalogueCigarId: { type: string, maxLength: 160, nullable: true }
        label: { type: string, minLength: 1, maxLength: 80 }
        brand:
          type: string
          maxLength: 80
          default: ''
          x-go-type-skip-optional-pointer: true
          x-omitempty: false
        quantity: { type: integer, minimum: 0, maximum: 9999 }
        addedOn: { type: string, format: date }
        priceCents: { type: integer, minimum: 0, maximum: 999999999, nullable: true, default: null }
        currency:
          type: string
          pattern: '^[A-Z]{3}$'
          default: EUR
          x-go-type-skip-optional-pointer: true
          x-omitempty: false
        notes:
          type: string
          maxLength: 5000
          default: ''
          x-go-type-skip-optional-pointer: true
          x-omitempty: false
        updatedAt: { type: string, format: date-time }
        deleted: { type: boolean }
    ArchiveChanges:
      type: object
      description: The server decodes each record separately, so an invalid one never blocks the others.
      required: [tastings, listItems]
      properties:
        tastings:
          type: array
          items: { $ref: '#/components/schemas/Tasting' }
          x-go-type: RawRecords
        listItems:
          type: array
          items: { $ref: '#/components/schemas/ListItem' }
          x-go-type: RawRecords
    ArchivePage:
      type: object
      required: [tastings, listItems, cursor, hasMore]
      properties:
        tastings: { type: array, items: { $ref: '#/components/schemas/Tasting' } }
        listItems: { type: array, items: { $ref: '#/components/schemas/ListItem' } }
        cursor: { type: string }
        hasMore: { type: boolean }
    ArchiveWriteResult:
      type: object
      required: [cursor, rejected]
      properties:
        cursor: { type: string }
        rejected: { type: array, items: { $ref: '#/components/schemas/RejectedRecord' } }
    RejectedRecord:
      type: object
      required: [id, code, message]
      properties:
        id: { type: string }
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
    MissingPhotos:
      type: object
      required: [keys]
      properties:
        keys: { type: array, items: { type: string } }

    NewChatMessage:
      type: object
      required: [id, text]
      properties:
        id: { type: string, format: uuid }
        text: { type: string, description: 1 to 500 code points after trimming. }
    ChatMessage:
      type: object
      required: [id, userId, nickname, text, sentAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        nickname: { type: string }
        text: { type: string }
        sentAt: { type: string, format: date-time }
    ChatPage:
      type: object
      required: [messages, removedIds, cursor]
      properties:
        messages: { type: array, items: { $ref: '#/components/schemas/ChatMessage' } }
        removedIds: { type: array, items: { type: string, format: uuid } }
        cursor: { type: string }

    CigarReport:
      type: object
      required: [id, name, brand, country]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 80 }
        brand: { type: string, minLength: 1, maxLength: 80 }
        country: { type: string, pattern: '^([A-Z]{2})?$', description: ISO 3166 code or empty. }

    LocalizedText:
      type: object
      description: Text by language code. English is the fallback.
      required: [en]
      properties:
        en: { type: string }
      additionalProperties: { type: string }
    Catalogue:
      type: object
      required:
        [
          formatVersion,
          version,
          countries,
          brands,
          cigars,
          articles,
          figures,
          italyPrices,
          vitolas,
          best2015,
        ]
      properties:
        formatVersion: { type: integer, enum: [1] }
        version: { type: integer, minimum: 1 }
        countries: { type: array, items: { $ref: '#/components/schemas/Country' } }
        brands: { type: array, items: { $ref: '#/components/schemas/Brand' } }
        cigars: { type: array, items: { $ref: '#/components/schemas/CatalogueCigar' } }
        articles:
          type: array
          description: In reading order.
          items: { $ref: '#/components/schemas/Article' }
        figures:
          type: object
          description: SVG documents by the file name that a Markdown image refers to.
          additionalProperties: { $ref: '#/components/schemas/LocalizedText' }
        italyPrices: { $ref: '#/components/schemas/PriceList' }
        vitolas: { type: array, items: { $ref: '#/components/schemas/FactoryVitola' } }
        best2015: { type: array, items: { $ref: '#/components/schemas/Ranking' } }
    Country:
      type: object
      required: [code, detailed, name, summary, history, production]
      properties:
        code: { type: string }
        detailed: { type: boolean, description: Whether the catalogue lists its brands. }
        name: { $ref: '#/components/schemas/LocalizedText' }
        summary: { $ref: '#/components/schemas/LocalizedText' }
        history: { $ref: '#/components/schemas/LocalizedText' }
        production: { $ref: '#/components/schemas/LocalizedText' }
    Brand:
      type: object
      required: [id, name, country, history]
      properties:
        id: { type: string }
        name: { type: string }
        country: { type: string }
        history: { $ref: '#/components/schemas/LocalizedText' }
    CatalogueCigar:
      type: object
      required:
        - id
        - name
        - brandId
        - brand
        - country
        - vitola
        - factoryVitola
        - format
        - colour
        - manufacture
        - ringGauge
        - lengthMm
        - wrapperCountry
        - wrapperVariety
        - maturationMonths
        - description
        - italyPackSize
        - italyPackPriceCents
      properties:
        id: { type: string }
        name: { type: string }
        brandId: { type: string }
        brand: { type: string }
        country: { type: string }
        vitola: { type: string, nullable: true }
        factoryVitola: { type: string, nullable: true }
        format: { $ref: '#/components/schemas/Shape' }
        colour: { nullable: true, allOf: [$ref: '#/components/schemas/Colour'] }
        manufacture: { nullable: true, allOf: [$ref: '#/components/schemas/Manufacture'] }
        ringGauge: { type: integer, nullable: true }
        lengthMm: { type: integer, nullable: true }
        wrapperCountry: { type: string, nullable: true, description: ISO 3166 code. }
        wrapperVariety: { type: string, nullable: true }
        maturationMonths: { type: integer, nullable: true }
        description:
          nullable: true
          description: The editor's text. Without one, the app composes it from the facts.
          allOf: [$ref: '#/components/schemas/LocalizedText']
        italyPackSize: { type: integer, nullable: true }
        italyPackPriceCents: { type: integer, nullable: true }
    Article:
      type: object
      required: [id, section, free, title, summary, body]
      properties:
        id: { type: string }
        section:
          { type: string, enum: [guide, tuscan, humidor, pairings, classification, best2015] }
        free: { type: boolean }
        title: { $ref: '#/components/schemas/LocalizedText' }
        summary: { $ref: '#/components/schemas/LocalizedText' }
        body: { $ref: '#/components/schemas/LocalizedText' }
    PriceList:
      type: object
      required: [validOn, rows]
      properties:
        validOn: { type: string, format: date }
        rows: { type: array, items: { $ref: '#/components/schemas/PriceRow' } }
    PriceRow:
      type: object
      required: [admCode, category, name, packSize, packPriceCents, isTuscan]
      properties:
        admCode: { type: string }
        category: { type: string, enum: [cigar, cigarillo] }
        name: { type: string, description: In readable letter case. }
        packSize: { type: integer }
        packPriceCents: { type: integer }
        isTuscan: { type: boolean, description: Whether the row belongs to an Italian brand. }
    FactoryVitola:
      type: object
      required: [factoryName, commonName, ringGauge, lengthMm, format]
      properties:
        factoryName: { type: string }
        commonName: { type: string }
        ringGauge: { type: integer }
        lengthMm: { type: integer }
        format: { $ref: '#/components/schemas/Shape' }
    Ranking:
      type: object
      required: [publication, rank, cigarId, score]
      properties:
        publication: { type: string }
        rank: { type: integer }
        cigarId: { type: string }
        score: { type: integer, nullable: true }
