version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - dupl
    - durationcheck
    - errname
    - errorlint
    - exhaustive
    - gocognit
    - gocritic
    - gosec
    - intrange
    - modernize
    - nilerr
    - nilnil
    - noctx
    - nolintlint
    - predeclared
    - revive
    - sloglint
    - testifylint
    - thelper
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
  settings:
    errcheck:
      # The commands print to the terminal, where a failed write cannot be reported either.
      exclude-functions: [fmt.Fprint, fmt.Fprintf, fmt.Fprintln]
    gocognit:
      min-complexity: 20
    gosec:
      # File paths come from the operator's settings and arguments. Users' photos go through os.Root.
      excludes: [G304]
  exclusions:
    rules:
      - path: _test\.go
        linters: [gosec]
      # The rule requires a constant Secure attribute, with which nobody could sign in over plain HTTP.
      - path: internal/portal/cookies\.go
        text: G124

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [tercio/server]

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
