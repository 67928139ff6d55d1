CREATE TABLE catalogue_versions (
    version      integer PRIMARY KEY,
    gzip_body    bytea NOT NULL,
    published_at timestamptz NOT NULL DEFAULT now()
);
