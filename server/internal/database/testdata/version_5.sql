-- pg_dump --inserts of a database at migration 5 with one test account, without River's tables.
-- Later migrations must open this file as it is.

CREATE TABLE public.archive_records (
    user_id uuid NOT NULL,
    kind text NOT NULL,
    id uuid NOT NULL,
    revision bigint NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    received_at timestamp with time zone NOT NULL,
    is_deleted boolean NOT NULL,
    photo_key text,
    is_photo_missing boolean NOT NULL,
    body jsonb NOT NULL,
    CONSTRAINT archive_records_kind_check CHECK ((kind = ANY (ARRAY['tasting'::text, 'list_item'::text])))
);

CREATE TABLE public.archives (
    user_id uuid NOT NULL,
    epoch uuid DEFAULT gen_random_uuid() NOT NULL,
    revision bigint DEFAULT 0 NOT NULL,
    record_count integer DEFAULT 0 NOT NULL,
    photo_bytes bigint DEFAULT 0 NOT NULL
);

CREATE TABLE public.catalogue_versions (
    version integer NOT NULL,
    gzip_body bytea NOT NULL,
    published_at timestamp with time zone DEFAULT now() NOT NULL
);

CREATE TABLE public.chat_messages (
    id uuid NOT NULL,
    user_id uuid,
    text text,
    sent_at timestamp with time zone NOT NULL,
    sent_revision bigint NOT NULL,
    revision bigint NOT NULL,
    CONSTRAINT chat_messages_check CHECK (((user_id IS NULL) = (text IS NULL)))
);

CREATE TABLE public.chat_reports (
    message_id uuid NOT NULL,
    reporter_id uuid
);

CREATE TABLE public.chat_room (
    id integer NOT NULL,
    revision bigint NOT NULL,
    CONSTRAINT chat_room_id_check CHECK ((id = 1))
);

CREATE TABLE public.cigar_reports (
    id uuid NOT NULL,
    name text NOT NULL,
    brand text NOT NULL,
    country text NOT NULL,
    cigar_key text NOT NULL,
    submitted_at timestamp with time zone NOT NULL,
    resolved_at timestamp with time zone
);

CREATE TABLE public.password_resets (
    token_hash bytea NOT NULL,
    user_id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL
);

CREATE TABLE public.photos (
    user_id uuid NOT NULL,
    key text NOT NULL,
    size_bytes bigint NOT NULL,
    unreferenced_since timestamp with time zone
);

CREATE TABLE public.schema_migrations (
    version bigint NOT NULL,
    dirty boolean NOT NULL
);

CREATE TABLE public.sessions (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL
);

CREATE TABLE public.tasting_keys (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    tasted_on date NOT NULL,
    created_at timestamp with time zone NOT NULL,
    final_score integer,
    is_favourite boolean NOT NULL,
    name_key text NOT NULL COLLATE pg_catalog."C",
    brand_key text NOT NULL COLLATE pg_catalog."C",
    search_key text NOT NULL COLLATE pg_catalog."C"
);

CREATE TABLE public.users (
    id uuid NOT NULL,
    email text NOT NULL,
    nickname text NOT NULL,
    nickname_key text NOT NULL,
    password_hash bytea NOT NULL,
    created_at timestamp with time zone DEFAULT now() NOT NULL,
    is_chat_banned boolean DEFAULT false NOT NULL
);

INSERT INTO public.archive_records VALUES ('31707ce3-9d7c-4db9-b226-ec549ea1b6b4', 'tasting', '7b0c6f0e-3d52-4c1a-9a57-2f4e8d1b6c90', 1, '2026-03-29 21:30:00.12+00', '2027-01-08 17:08:33.368912+00', false, NULL, false, '{"id": "7b0c6f0e-3d52-4c1a-9a57-2f4e8d1b6c90", "burn": "even", "draw": "good", "name": "Serie D No. 4", "brand": "Partagás", "colour": "colorado", "format": "parejo", "phases": [{"notes": "Even wrapper.", "phase": "appearance", "score": 8, "flavours": []}, {"notes": "", "phase": "coldDraw", "score": 9, "flavours": ["cedar"]}, {"notes": "", "phase": "first", "score": 7, "flavours": []}, {"notes": "", "phase": "second", "score": null, "flavours": []}, {"notes": "", "phase": "final", "score": null, "flavours": []}, {"notes": "", "phase": "overall", "score": null, "flavours": []}], "vitola": "Robusto", "country": "CU", "deleted": false, "overall": "Steady from start to finish.", "pairing": "Espresso", "currency": "EUR", "lengthMm": 124, "strength": 4, "tastedOn": "2026-03-29", "createdAt": "2026-03-29T20:15:00.000Z", "ringGauge": 50, "updatedAt": "2026-03-29T21:30:00.120Z", "finalScore": 80, "priceCents": 2200, "isFavourite": false, "manufacture": "hand-made", "photoRemoteKey": null, "catalogueCigarId": null}');
INSERT INTO public.archive_records VALUES ('31707ce3-9d7c-4db9-b226-ec549ea1b6b4', 'tasting', '80188a45-23ac-4eee-af78-7db9d047513b', 3, '2026-03-29 21:30:00.12+00', '2027-01-08 17:08:33.368912+00', false, '0e1f2a3b-4c5d-4e6f-8a7b-9c0d1e2f3a4b.jpg', true, '{"id": "80188a45-23ac-4eee-af78-7db9d047513b", "burn": "even", "draw": "good", "name": "Serie D No. 4", "brand": "Partagás", "colour": "colorado", "format": "parejo", "phases": [{"notes": "Even wrapper.", "phase": "appearance", "score": 8, "flavours": []}, {"notes": "", "phase": "coldDraw", "score": 9, "flavours": ["cedar"]}, {"notes": "", "phase": "first", "score": 7, "flavours": []}, {"notes": "", "phase": "second", "score": null, "flavours": []}, {"notes": "", "phase": "final", "score": null, "flavours": []}, {"notes": "", "phase": "overall", "score": null, "flavours": []}], "vitola": "Robusto", "country": "CU", "deleted": false, "overall": "Steady from start to finish.", "pairing": "Espresso", "currency": "EUR", "lengthMm": 124, "strength": 4, "tastedOn": "2026-03-29", "createdAt": "2026-03-29T20:15:00.000Z", "ringGauge": 50, "updatedAt": "2026-03-29T21:30:00.120Z", "finalScore": 80, "priceCents": 2200, "isFavourite": false, "manufacture": "hand-made", "photoRemoteKey": "0e1f2a3b-4c5d-4e6f-8a7b-9c0d1e2f3a4b.jpg", "catalogueCigarId": null}');
INSERT INTO public.archive_records VALUES ('31707ce3-9d7c-4db9-b226-ec549ea1b6b4', 'tasting', 'dbc448d2-515f-489c-babe-89d0b7252dec', 4, '2026-03-29 21:30:00.12+00', '2027-01-08 17:08:33.368912+00', true, NULL, false, '{"id": "dbc448d2-515f-489c-babe-89d0b7252dec", "burn": "even", "draw": "good", "name": "Serie D No. 4", "brand": "Partagás", "colour": "colorado", "format": "parejo", "phases": [{"notes": "Even wrapper.", "phase": "appearance", "score": 8, "flavours": []}, {"notes": "", "phase": "coldDraw", "score": 9, "flavours": ["cedar"]}, {"notes": "", "phase": "first", "score": 7, "flavours": []}, {"notes": "", "phase": "second", "score": null, "flavours": []}, {"notes": "", "phase": "final", "score": null, "flavours": []}, {"notes": "", "phase": "overall", "score": null, "flavours": []}], "vitola": "Robusto", "country": "CU", "deleted": true, "overall": "Steady from start to finish.", "pairing": "Espresso", "currency": "EUR", "lengthMm": 124, "strength": 4, "tastedOn": "2026-03-29", "createdAt": "2026-03-29T20:15:00.000Z", "ringGauge": 50, "updatedAt": "2026-03-29T21:30:00.120Z", "finalScore": 80, "priceCents": 2200, "isFavourite": false, "manufacture": "hand-made", "photoRemoteKey": null, "catalogueCigarId": null}');
INSERT INTO public.archive_records VALUES ('31707ce3-9d7c-4db9-b226-ec549ea1b6b4', 'list_item', '8e16ea46-0e90-457e-8692-9100e1ce7ecc', 5, '2026-03-01 12:00:00+00', '2027-01-08 17:08:33.368912+00', false, NULL, false, '{"id": "8e16ea46-0e90-457e-8692-9100e1ce7ecc", "list": "humidor", "brand": "Partagás", "label": "Serie D No. 4", "notes": "", "addedOn": "2026-03-01", "deleted": false, "currency": "EUR", "quantity": 3, "updatedAt": "2026-03-01T12:00:00.000Z", "priceCents": null, "catalogueCigarId": null}');
INSERT INTO public.archive_records VALUES ('31707ce3-9d7c-4db9-b226-ec549ea1b6b4', 'tasting', 'e5524bf4-fdc4-44d8-a209-4cf1d200d7d2', 2, '2026-03-29 21:30:00.12+00', '2027-01-08 17:08:33.368912+00', false, '86507c1a-99c5-46cb-8dc8-ae4871a13172.jpg', false, '{"id": "e5524bf4-fdc4-44d8-a209-4cf1d200d7d2", "burn": "even", "draw": "good", "name": "Serie D No. 4", "brand": "Partagás", "colour": "colorado", "format": "parejo", "phases": [{"notes": "Even wrapper.", "phase": "appearance", "score": 8, "flavours": []}, {"notes": "", "phase": "coldDraw", "score": 9, "flavours": ["cedar"]}, {"notes": "", "phase": "first", "score": 7, "flavours": []}, {"notes": "", "phase": "second", "score": null, "flavours": []}, {"notes": "", "phase": "final", "score": null, "flavours": []}, {"notes": "", "phase": "overall", "score": null, "flavours": []}], "vitola": "Robusto", "country": "CU", "deleted": false, "overall": "Steady from start to finish.", "pairing": "Espresso", "currency": "EUR", "lengthMm": 124, "strength": 4, "tastedOn": "2026-03-29", "createdAt": "2026-03-29T20:15:00.000Z", "ringGauge": 50, "updatedAt": "2026-03-29T21:30:00.120Z", "finalScore": 80, "priceCents": 2200, "isFavourite": false, "manufacture": "hand-made", "photoRemoteKey": "86507c1a-99c5-46cb-8dc8-ae4871a13172.jpg", "catalogueCigarId": null}');

INSERT INTO public.archives VALUES ('31707ce3-9d7c-4db9-b226-ec549ea1b6b4', '5cf8c8e7-2afc-402b-98e1-99dae8d8ad39', 5, 5, 159);

INSERT INTO public.chat_messages VALUES ('49157220-9e80-4231-b1b8-88d49632d2a2', '31707ce3-9d7c-4db9-b226-ec549ea1b6b4', 'Buonasera', '2027-01-08 17:08:33.431+00', 1, 1);

INSERT INTO public.chat_reports VALUES ('49157220-9e80-4231-b1b8-88d49632d2a2', '31707ce3-9d7c-4db9-b226-ec549ea1b6b4');

INSERT INTO public.chat_room VALUES (1, 1);

INSERT INTO public.cigar_reports VALUES ('db7f8997-78b7-4a62-ba06-1a7e108d1f96', 'Lusitanias', 'Partagás', 'CU', 'partagas-lusitanias', '2027-01-08 17:08:33.441228+00', NULL);

INSERT INTO public.photos VALUES ('31707ce3-9d7c-4db9-b226-ec549ea1b6b4', '86507c1a-99c5-46cb-8dc8-ae4871a13172.jpg', 159, NULL);

INSERT INTO public.schema_migrations VALUES (5, false);

INSERT INTO public.sessions VALUES ('64b68dfc-7644-45c0-9cc1-ff44d4718c43', '31707ce3-9d7c-4db9-b226-ec549ea1b6b4', '2027-07-07 17:08:33.339139+00');

INSERT INTO public.tasting_keys VALUES ('31707ce3-9d7c-4db9-b226-ec549ea1b6b4', '7b0c6f0e-3d52-4c1a-9a57-2f4e8d1b6c90', '2026-03-29', '2026-03-29 20:15:00+00', 80, false, 'serie d no. 00000004', 'partagas', ' 4 d espresso even finish from no partagas robusto serie start steady to wrapper');
INSERT INTO public.tasting_keys VALUES ('31707ce3-9d7c-4db9-b226-ec549ea1b6b4', '80188a45-23ac-4eee-af78-7db9d047513b', '2026-03-29', '2026-03-29 20:15:00+00', 80, false, 'serie d no. 00000004', 'partagas', ' 4 d espresso even finish from no partagas robusto serie start steady to wrapper');
INSERT INTO public.tasting_keys VALUES ('31707ce3-9d7c-4db9-b226-ec549ea1b6b4', 'e5524bf4-fdc4-44d8-a209-4cf1d200d7d2', '2026-03-29', '2026-03-29 20:15:00+00', 80, false, 'serie d no. 00000004', 'partagas', ' 4 d espresso even finish from no partagas robusto serie start steady to wrapper');

INSERT INTO public.users VALUES ('31707ce3-9d7c-4db9-b226-ec549ea1b6b4', 'anna@example.com', 'Anna', 'anna', '\x243261243130246350464e63787a3578575a57653143374436713545754e626c6e78377166715372612f507053326b53396378474d6147546c394a75', '2027-01-08 17:08:33.331138+00', false);

ALTER TABLE ONLY public.archive_records
    ADD CONSTRAINT archive_records_pkey PRIMARY KEY (user_id, kind, id);

ALTER TABLE ONLY public.archives
    ADD CONSTRAINT archives_pkey PRIMARY KEY (user_id);

ALTER TABLE ONLY public.catalogue_versions
    ADD CONSTRAINT catalogue_versions_pkey PRIMARY KEY (version);

ALTER TABLE ONLY public.chat_messages
    ADD CONSTRAINT chat_messages_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.chat_messages
    ADD CONSTRAINT chat_messages_revision_key UNIQUE (revision);

ALTER TABLE ONLY public.chat_messages
    ADD CONSTRAINT chat_messages_sent_revision_key UNIQUE (sent_revision);

ALTER TABLE ONLY public.chat_reports
    ADD CONSTRAINT chat_reports_message_id_reporter_id_key UNIQUE (message_id, reporter_id);

ALTER TABLE ONLY public.chat_room
    ADD CONSTRAINT chat_room_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.cigar_reports
    ADD CONSTRAINT cigar_reports_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.password_resets
    ADD CONSTRAINT password_resets_pkey PRIMARY KEY (token_hash);

ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_pkey PRIMARY KEY (user_id, key);

ALTER TABLE ONLY public.schema_migrations
    ADD CONSTRAINT schema_migrations_pkey PRIMARY KEY (version);

ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.tasting_keys
    ADD CONSTRAINT tasting_keys_pkey PRIMARY KEY (user_id, id);

ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_unique UNIQUE (email);

ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_nickname_unique UNIQUE (nickname_key);

ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);

CREATE INDEX archive_records_missing_photo_idx ON public.archive_records USING btree (user_id, photo_key) WHERE is_photo_missing;

CREATE INDEX archive_records_photo_idx ON public.archive_records USING btree (photo_key, user_id) WHERE (photo_key IS NOT NULL);

CREATE UNIQUE INDEX archive_records_revision_idx ON public.archive_records USING btree (user_id, revision);

CREATE INDEX archive_records_tombstone_idx ON public.archive_records USING btree (user_id, received_at) WHERE is_deleted;

CREATE INDEX chat_messages_user_id_idx ON public.chat_messages USING btree (user_id);

CREATE INDEX cigar_reports_open_idx ON public.cigar_reports USING btree (submitted_at) WHERE (resolved_at IS NULL);

CREATE INDEX password_resets_user_id_idx ON public.password_resets USING btree (user_id);

CREATE INDEX sessions_user_id_idx ON public.sessions USING btree (user_id);

ALTER TABLE ONLY public.archive_records
    ADD CONSTRAINT archive_records_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.archives(user_id) ON DELETE CASCADE;

ALTER TABLE ONLY public.archives
    ADD CONSTRAINT archives_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.chat_messages
    ADD CONSTRAINT chat_messages_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.chat_reports
    ADD CONSTRAINT chat_reports_message_id_fkey FOREIGN KEY (message_id) REFERENCES public.chat_messages(id);

ALTER TABLE ONLY public.chat_reports
    ADD CONSTRAINT chat_reports_reporter_id_fkey FOREIGN KEY (reporter_id) REFERENCES public.users(id) ON DELETE SET NULL;

ALTER TABLE ONLY public.password_resets
    ADD CONSTRAINT password_resets_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.archives(user_id) ON DELETE CASCADE;

ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.tasting_keys
    ADD CONSTRAINT tasting_keys_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.archives(user_id) ON DELETE CASCADE;
