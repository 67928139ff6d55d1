import { escape } from 'es-toolkit';

/** Markup that is safe to insert into a document. */
export interface Html {
  readonly safeMarkup: string;
}

type HtmlValue = Html | Html[] | string | number | false;

/** Bypasses escaping, so `markup` must contain no text of the user's. */
export function trustMarkup(markup: string): Html {
  return { safeMarkup: markup };
}

function serializeValue(value: HtmlValue): string {
  if (value === false) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return typeof value === 'object' ? value.safeMarkup : escape(String(value));
}

/** A template tag that escapes every value except `Html`. As in JSX, `false` renders nothing. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return trustMarkup(String.raw({ raw: literals }, ...values.map(serializeValue)));
}
