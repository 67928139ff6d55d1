// Package migrations embeds the SQL migrations in the binary.
package migrations

import "embed"

// Files holds the migrations in golang-migrate's layout.
//
//go:embed *.sql
var Files embed.FS
