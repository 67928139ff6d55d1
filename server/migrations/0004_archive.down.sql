DROP TABLE photos, tasting_keys, archive_records, archives;
