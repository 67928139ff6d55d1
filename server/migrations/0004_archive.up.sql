-- Every write to a user's records or photos first locks the user's row here.
CREATE TABLE archives (
    user_id      uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    epoch        uuid NOT NULL DEFAULT gen_random_uuid(),
    revision     bigint NOT NULL DEFAULT 0,
    record_count integer NOT NULL DEFAULT 0,
    photo_bytes  bigint NOT NULL DEFAULT 0
);

CREATE TABLE archive_records (
    user_id          uuid NOT NULL REFERENCES archives ON DELETE CASCADE,
    kind             text NOT NULL CHECK (kind IN ('tasting', 'list_item')),
    id               uuid NOT NULL,
    revision         bigint NOT NULL,
    -- The device's clock, which decides between two versions of a record.
    updated_at       timestamptz NOT NULL,
    -- The server's clock, which decides when a tombstone is purged.
    received_at      timestamptz NOT NULL,
    is_deleted       boolean NOT NULL,
    -- NULL in a tombstone, which keeps no photo alive.
    photo_key        text,
    is_photo_missing boolean NOT NULL,
    body             jsonb NOT NULL,
    PRIMARY KEY (user_id, kind, id)
);

CREATE UNIQUE INDEX archive_records_revision_idx ON archive_records (user_id, revision);
CREATE INDEX archive_records_photo_idx ON archive_records (photo_key, user_id) WHERE photo_key IS NOT NULL;
CREATE INDEX archive_records_missing_photo_idx ON archive_records (user_id, photo_key) WHERE is_photo_missing;
CREATE INDEX archive_records_tombstone_idx ON archive_records (user_id, received_at) WHERE is_deleted;

-- The search and sort keys of each live tasting. The server computes them, because lower() and
-- normalize() depend on the database's locale and encoding.
CREATE TABLE tasting_keys (
    user_id      uuid NOT NULL REFERENCES archives ON DELETE CASCADE,
    id           uuid NOT NULL,
    tasted_on    date NOT NULL,
    created_at   timestamptz NOT NULL,
    final_score  integer,
    is_favourite boolean NOT NULL,
    name_key     text COLLATE "C" NOT NULL,
    brand_key    text COLLATE "C" NOT NULL,
    search_key   text COLLATE "C" NOT NULL,
    PRIMARY KEY (user_id, id)
);

CREATE TABLE photos (
    user_id            uuid NOT NULL REFERENCES archives ON DELETE CASCADE,
    key                text NOT NULL,
    size_bytes         bigint NOT NULL,
    -- Set and cleared by the daily purge.
    unreferenced_since timestamptz,
    PRIMARY KEY (user_id, key)
);
