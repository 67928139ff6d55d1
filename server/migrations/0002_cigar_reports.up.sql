CREATE TABLE cigar_reports (
    id           uuid PRIMARY KEY,
    name         text NOT NULL,
    brand        text NOT NULL,
    country      text NOT NULL,
    -- Brand and name without case, accents or punctuation.
    cigar_key    text NOT NULL,
    submitted_at timestamptz NOT NULL,
    resolved_at  timestamptz
);

CREATE INDEX cigar_reports_open_idx ON cigar_reports (submitted_at) WHERE resolved_at IS NULL;
