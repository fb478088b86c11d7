version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - errorlint
    - exhaustive
    - gocritic
    - gosec
    - intrange
    - misspell
    - modernize
    - nilerr
    - nolintlint
    - revive
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
  settings:
    depguard:
      rules:
        release:
          files: ['**/internal/**', '**/cmd/**', '!$test']
          deny:
            - pkg: sahar/api/dev
              desc: the release binary must build with dev/ deleted
    exhaustive:
      default-signifies-exhaustive: true
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    rules:
      # The test helpers start processes whose arguments all come from the test.
      - path: ^dev/(bench|redistest|testbed)/
        text: G204
formatters:
  enable: [gofmt]
