// Package reports stores users' reports of cigars that the catalogue lacks.
package reports

import (
	"context"
	"errors"
	"fmt"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"tercio/server/internal/apigen"
	"tercio/server/internal/database"
	"tercio/server/internal/ratelimit"
	"tercio/server/internal/slug"
	"tercio/server/internal/usertext"
)

const maxFieldLength = 80

// Errors that a caller can cause.
var (
	ErrInvalidReport = errors.New("invalid cigar report")
	ErrNotFound      = errors.New("open cigar report not found")
)

var countryPattern = regexp.MustCompile(`^([A-Z]{2})?$`)

// Group is the open reports of one cigar. ID, Brand and Name come from the earliest of them.
type Group struct {
	ID              uuid.UUID
	Brand           string
	Name            string
	Country         string
	ReportCount     int
	FirstReportedAt time.Time
}

// Store keeps cigar reports in PostgreSQL.
type Store struct {
	pool           *pgxpool.Pool
	now            func() time.Time
	addressLimiter *ratelimit.Limiter
}

// NewStore returns a Store that reads the time from now.
func NewStore(pool *pgxpool.Pool, now func() time.Time) *Store {
	return &Store{pool: pool, now: now, addressLimiter: ratelimit.New(20, time.Minute, now)}
}

// Create stores report, unless a report with its ID exists.
func (s *Store) Create(ctx context.Context, report apigen.CigarReport, clientAddress string) error {
	report.Name = strings.TrimSpace(report.Name)
	report.Brand = strings.TrimSpace(report.Brand)
	if err := validateReport(report); err != nil {
		return fmt.Errorf("%w: %w", ErrInvalidReport, err)
	}
	if err := s.addressLimiter.CountAttempt(clientAddress); err != nil {
		return err
	}

	cigarKey := slug.FromName(report.Brand + " " + report.Name)
	_, err := s.pool.Exec(ctx, `
		INSERT INTO cigar_reports (id, name, brand, country, cigar_key, submitted_at)
		VALUES ($1, $2, $3, $4, $5, $6)
		ON CONFLICT (id) DO NOTHING`,
		report.ID, report.Name, report.Brand, report.Country, cigarKey, s.now())
	if err != nil {
		return fmt.Errorf("insert cigar report id=%s: %w", report.ID, err)
	}
	return nil
}

// ListOpenGroups returns the unresolved reports by cigar, the most reported first.
func (s *Store) ListOpenGroups(ctx context.Context) ([]Group, error) {
	groups, err := database.QueryRows(ctx, s.pool, pgx.RowToStructByName[Group], `
		SELECT (array_agg(id ORDER BY submitted_at, id))[1] AS id,
		       (array_agg(brand ORDER BY submitted_at, id))[1] AS brand,
		       (array_agg(name ORDER BY submitted_at, id))[1] AS name,
		       coalesce(mode() WITHIN GROUP (ORDER BY nullif(country, '')), '') AS country,
		       count(*) AS report_count,
		       min(submitted_at) AS first_reported_at
		FROM cigar_reports
		WHERE resolved_at IS NULL
		GROUP BY cigar_key
		ORDER BY report_count DESC, first_reported_at`)
	if err != nil {
		return nil, fmt.Errorf("list open cigar reports: %w", err)
	}
	return groups, nil
}

// ResolveGroup closes every open report of the cigar that report id names, and returns their number.
func (s *Store) ResolveGroup(ctx context.Context, id uuid.UUID) (int64, error) {
	result, err := s.pool.Exec(ctx, `
		UPDATE cigar_reports SET resolved_at = $2
		WHERE resolved_at IS NULL
		  AND cigar_key = (SELECT cigar_key FROM cigar_reports WHERE id = $1 AND resolved_at IS NULL)`,
		id, s.now())
	if err != nil {
		return 0, fmt.Errorf("resolve cigar report id=%s: %w", id, err)
	}
	if result.RowsAffected() == 0 {
		return 0, fmt.Errorf("%w: id=%s", ErrNotFound, id)
	}
	return result.RowsAffected(), nil
}

func validateReport(report apigen.CigarReport) error {
	if report.ID == uuid.Nil {
		return errors.New("id is required")
	}
	if err := usertext.Validate(report.Name, maxFieldLength); err != nil {
		return fmt.Errorf("name %w", err)
	}
	if err := usertext.Validate(report.Brand, maxFieldLength); err != nil {
		return fmt.Errorf("brand %w", err)
	}
	if !countryPattern.MatchString(report.Country) {
		return errors.New("country must be an ISO 3166 code or empty")
	}
	return nil
}
