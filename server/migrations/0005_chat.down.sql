DROP TABLE chat_reports, chat_messages, chat_room;

ALTER TABLE users DROP COLUMN is_chat_banned;
