// Package catalogue validates, publishes and serves versions of the catalogue file. Package
// source builds that file.
package catalogue

import (
	"bytes"
	"compress/gzip"
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

var (
	// ErrNoNewerVersion means that the client has the latest version, or that none is published.
	ErrNoNewerVersion = errors.New("no newer catalogue version is published")
	// ErrVersionNotNewer means that a file's version does not exceed the published one.
	ErrVersionNotNewer = errors.New("catalogue version is not newer")
)

// Store holds the published versions.
type Store struct {
	pool *pgxpool.Pool
}

// NewStore returns a Store on pool.
func NewStore(pool *pgxpool.Pool) *Store {
	return &Store{pool: pool}
}

// GetNewerThan returns the latest file, gzip-compressed, if its version exceeds version.
func (s *Store) GetNewerThan(ctx context.Context, version int) ([]byte, error) {
	var gzipBody []byte
	// The cast allows a client's version to exceed the range of the column.
	err := s.pool.QueryRow(ctx, `
		SELECT gzip_body
		FROM catalogue_versions
		WHERE version > $1::bigint
		ORDER BY version DESC
		LIMIT 1`, version).Scan(&gzipBody)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, ErrNoNewerVersion
	}
	if err != nil {
		return nil, fmt.Errorf("select catalogue newer than version=%d: %w", version, err)
	}
	return gzipBody, nil
}

// Publish validates and stores a catalogue file, and returns its version.
func (s *Store) Publish(ctx context.Context, data []byte) (int, error) {
	file, err := Decode(data)
	if err != nil {
		return 0, err
	}
	gzipBody, err := compressBody(data)
	if err != nil {
		return 0, err
	}
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		return insertVersion(ctx, tx, file.Version, gzipBody)
	})
	if err != nil {
		return 0, fmt.Errorf("publish version %d: %w", file.Version, err)
	}
	return file.Version, nil
}

func insertVersion(ctx context.Context, tx pgx.Tx, version int, gzipBody []byte) error {
	// This lock mode serializes publishers and does not block readers.
	if _, err := tx.Exec(ctx, `LOCK TABLE catalogue_versions IN EXCLUSIVE MODE`); err != nil {
		return fmt.Errorf("lock catalogue_versions: %w", err)
	}
	var latestVersion int
	err := tx.QueryRow(ctx, `SELECT coalesce(max(version), 0) FROM catalogue_versions`).Scan(&latestVersion)
	if err != nil {
		return fmt.Errorf("select latest version: %w", err)
	}
	if version <= latestVersion {
		return fmt.Errorf("%w than published version %d; set version.txt to %d and build again",
			ErrVersionNotNewer, latestVersion, latestVersion+1)
	}
	_, err = tx.Exec(ctx, `INSERT INTO catalogue_versions (version, gzip_body) VALUES ($1, $2)`, version, gzipBody)
	if err != nil {
		return fmt.Errorf("insert into catalogue_versions: %w", err)
	}
	return nil
}

func compressBody(data []byte) ([]byte, error) {
	var buffer bytes.Buffer
	writer := gzip.NewWriter(&buffer)
	_, err := writer.Write(data)
	if err := errors.Join(err, writer.Close()); err != nil {
		return nil, fmt.Errorf("compress catalogue of %d bytes: %w", len(data), err)
	}
	return buffer.Bytes(), nil
}
