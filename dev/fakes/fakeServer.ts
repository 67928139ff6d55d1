import type { CigarReport, User } from '@/services/api/schema.gen';
import { randomUUID } from 'node:crypto';

import { createFakeArchive, type FakeArchive } from './fakeArchive';
import { createFakeChat, type FakeChat } from './fakeChat';

export interface FakeAccount {
  user: User;
  password: string;
  archive: FakeArchive;
}

/** The state behind `createFakeApi`. Devices that share one see each other's changes. */
export interface FakeServer {
  /** The body of `GET /catalogue`, or null for 304. */
  catalogueText: string | null;
  /** One entry per request, duplicates included. */
  cigarReports: CigarReport[];
  accountsByEmail: Map<string, FakeAccount>;
  accountsByToken: Map<string, FakeAccount>;
  chat: FakeChat;
}

export function createFakeServer(): FakeServer {
  return {
    catalogueText: null,
    cigarReports: [],
    accountsByEmail: new Map(),
    accountsByToken: new Map(),
    chat: createFakeChat(),
  };
}

export function createFakeAccount(email: string, password: string, nickname: string): FakeAccount {
  return { user: { id: randomUUID(), email, nickname }, password, archive: createFakeArchive() };
}
