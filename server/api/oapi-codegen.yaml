package: api
output: api.gen.go
generate:
  models: true
  echo-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  nullable-type: true
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  exclude-operation-ids: [streamEvents]
  additional-initialisms: [AI, IDs, IMAP, OAuth]
  prefer-skip-optional-pointer-on-container-types: true
