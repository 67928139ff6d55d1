import account from './en/account.json';
import app from './en/app.json';
import chat from './en/chat.json';
import cigar from './en/cigar.json';
import cloud from './en/cloud.json';
import common from './en/common.json';
import currencies from './en/currencies.json';
import detail from './en/detail.json';
import editor from './en/editor.json';
import flavours from './en/flavours.json';
import journal from './en/journal.json';
import lists from './en/lists.json';
import phases from './en/phases.json';
import photo from './en/photo.json';
import picker from './en/picker.json';
import premium from './en/premium.json';
import reference from './en/reference.json';
import settings from './en/settings.json';
import sharing from './en/sharing.json';
import sheet from './en/sheet.json';
import statistics from './en/statistics.json';
import validation from './en/validation.json';

export const english = {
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
