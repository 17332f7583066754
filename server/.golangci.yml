version: '2'

run:
  build-tags: [conformance, benchmark]
  allow-parallel-runners: true

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [dunlin/server]

linters:
  enable: [depguard, errorlint, gocritic, nolintlint, revive, unconvert, unparam]
  exclusions:
    presets: [std-error-handling]
  settings:
    depguard:
      rules:
        production:
          files: ['${base-path}/cmd/**', '${base-path}/internal/**', '!$test']
          deny:
            - { pkg: dunlin/server/dev, desc: Entry points hand stand-ins in. }
            - { pkg: dunlin/server/test, desc: Entry points hand stand-ins in. }
        echo:
          files: ['${base-path}/internal/**', '!${base-path}/internal/httpapi/**']
          deny:
            - { pkg: github.com/labstack/echo, desc: Only httpapi knows about HTTP. }
        domain:
          files:
            - '${base-path}/internal/**'
            - '!${base-path}/internal/{app,config,httpapi}/**'
            - '!$test'
          deny:
            - { pkg: dunlin/server/internal/comment, desc: Comments must never reach an email or a prompt. }
            - { pkg: dunlin/server/internal/app, desc: &upwards Imports point from app to httpapi to the domain. }
            - { pkg: dunlin/server/internal/config, desc: *upwards }
            - { pkg: dunlin/server/internal/httpapi, desc: *upwards }
            - { pkg: dunlin/server/internal/auth, desc: &sideways Enqueue a task or declare an interface instead. }
            - { pkg: dunlin/server/internal/contact, desc: *sideways }
            - { pkg: dunlin/server/internal/deletion, desc: *sideways }
            - { pkg: dunlin/server/internal/draft, desc: *sideways }
            - { pkg: dunlin/server/internal/mailbox, desc: *sideways }
            - { pkg: dunlin/server/internal/mailsync, desc: *sideways }
            - { pkg: dunlin/server/internal/notification, desc: *sideways }
            - { pkg: dunlin/server/internal/reply, desc: *sideways }
            - { pkg: dunlin/server/internal/team, desc: *sideways }
            - { pkg: dunlin/server/internal/thread, desc: *sideways }
            - { pkg: dunlin/server/internal/triage, desc: *sideways }
            - { pkg: dunlin/server/internal/user, desc: *sideways }
        foundation:
          files: ['${base-path}/internal/{ai,i18n,mail,model,platform,search}/**', '!$test']
          deny:
            - { pkg: dunlin/server/internal/credential, desc: &foundation The foundation imports nothing above it. }
            - { pkg: dunlin/server/internal/followup, desc: *foundation }
            - { pkg: dunlin/server/internal/ingest, desc: *foundation }
            - { pkg: dunlin/server/internal/input, desc: *foundation }
            - { pkg: dunlin/server/internal/systemmail, desc: *foundation }
