ALTER TABLE users ADD COLUMN is_chat_banned boolean NOT NULL DEFAULT false;

-- One row. Its lock makes revisions commit in order, which a sequence would not guarantee.
CREATE TABLE chat_room (
    id       integer PRIMARY KEY CHECK (id = 1),
    revision bigint NOT NULL
);

INSERT INTO chat_room (id, revision) VALUES (1, 0);

-- A removed message keeps its row, without author and text, so that polls can report the removal.
CREATE TABLE chat_messages (
    id            uuid PRIMARY KEY,
    user_id       uuid REFERENCES users,
    text          text,
    sent_at       timestamptz NOT NULL,
    sent_revision bigint NOT NULL UNIQUE,
    -- Equal to sent_revision until the message is removed.
    revision      bigint NOT NULL UNIQUE,
    CHECK ((user_id IS NULL) = (text IS NULL))
);

CREATE INDEX chat_messages_user_id_idx ON chat_messages (user_id);

CREATE TABLE chat_reports (
    message_id  uuid NOT NULL REFERENCES chat_messages,
    reporter_id uuid REFERENCES users ON DELETE SET NULL,
    UNIQUE (message_id, reporter_id)
);
