package: apigen
output: models.gen.go
generate:
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  type-mapping:
    string:
      formats:
        date-time:
          type: timestamp.Time
          import: tercio/server/internal/timestamp
additional-imports:
  - package: tercio/server/internal/timestamp
