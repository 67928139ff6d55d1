DROP TABLE password_resets, sessions, users;
