-- tasting_index reflects the user's records up to this revision. Setting it to 0 rebuilds the index.
ALTER TABLE archives ADD COLUMN indexed_revision bigint NOT NULL DEFAULT 0;

-- The search and sort keys of each live tasting. The server computes them, because lower() and
-- normalize() depend on the database's locale and encoding.
CREATE TABLE tasting_index (
    user_id      uuid NOT NULL,
    kind         text NOT NULL DEFAULT 'tasting' CHECK (kind = 'tasting'),
    id           uuid NOT NULL,
    tasted_on    date NOT NULL,
    created_at   timestamptz NOT NULL,
    final_score  integer,
    is_favourite boolean NOT NULL,
    name_key     text COLLATE "C" NOT NULL,
    brand_key    text COLLATE "C" NOT NULL,
    search_key   text COLLATE "C" NOT NULL,
    PRIMARY KEY (user_id, id),
    FOREIGN KEY (user_id, kind, id) REFERENCES archive_records ON DELETE CASCADE
);
