DROP TABLE tasting_index;
ALTER TABLE archives DROP COLUMN indexed_revision;
