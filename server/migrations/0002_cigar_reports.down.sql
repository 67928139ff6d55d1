DROP TABLE cigar_reports;
