// Package migrations embeds the numbered SQL migrations that goose applies at startup.
package migrations

import "embed"

// Files holds the migrations. A released file never changes; a schema change is a new file.
//
//go:embed *.sql
var Files embed.FS
