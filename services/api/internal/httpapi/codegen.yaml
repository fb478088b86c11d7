package: httpapi
output: internal/httpapi/server.gen.go
generate:
  fiber-v3-server: true
  strict-server: true
additional-imports:
  - package: sahar/api/internal/contract
    alias: .
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
