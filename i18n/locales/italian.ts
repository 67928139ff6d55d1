import account from './it/account.json';
import app from './it/app.json';
import chat from './it/chat.json';
import cigar from './it/cigar.json';
import cloud from './it/cloud.json';
import common from './it/common.json';
import currencies from './it/currencies.json';
import detail from './it/detail.json';
import editor from './it/editor.json';
import flavours from './it/flavours.json';
import journal from './it/journal.json';
import lists from './it/lists.json';
import phases from './it/phases.json';
import photo from './it/photo.json';
import picker from './it/picker.json';
import premium from './it/premium.json';
import reference from './it/reference.json';
import settings from './it/settings.json';
import sharing from './it/sharing.json';
import sheet from './it/sheet.json';
import statistics from './it/statistics.json';
import validation from './it/validation.json';

export const italian = {
  account,
  app,
  chat,
  cigar,
  cloud,
  common,
  currencies,
  detail,
  editor,
  flavours,
  journal,
  lists,
  phases,
  photo,
  picker,
  premium,
  reference,
  settings,
  sharing,
  sheet,
  statistics,
  validation,
};
