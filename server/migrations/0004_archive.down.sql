DROP TABLE photos, archive_records, archives;
