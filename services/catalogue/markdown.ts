import { unescape } from 'es-toolkit';
import { lexer, type Token, type Tokens } from 'marked';

export interface TextSpan {
  text: string;
  emphasis: 'none' | 'italic' | 'bold';
}

export type MarkdownBlock =
  | { kind: 'heading' | 'subheading' | 'paragraph' | 'quote'; spans: TextSpan[] }
  | { kind: 'list'; items: { marker: string; spans: TextSpan[] }[] }
  | { kind: 'figure'; fileName: string; caption: string };

/** Joins wrapped source lines, and keeps a number on the line of its unit with a no-break space. */
function normalizeSpaces(text: string): string {
  return text.replaceAll('\n', ' ').replace(/(\d) (mm|cm|°C)\b/g, '$1\u00a0$2');
}

function convertToSpans(tokens: Token[] = [], emphasis: TextSpan['emphasis'] = 'none'): TextSpan[] {
  return tokens.flatMap((token) => {
    switch (token.type) {
      case 'strong':
        return convertToSpans(token.tokens, 'bold');
      case 'em':
        // The app bundles no bold italic font.
        return convertToSpans(token.tokens, emphasis === 'bold' ? 'bold' : 'italic');
      case 'br':
      case 'space':
        return { text: '\n', emphasis };
      case 'paragraph':
      case 'text':
        if (token.tokens) return convertToSpans(token.tokens, emphasis);
        return { text: normalizeSpaces(unescape(token.text)), emphasis };
      case 'escape':
        return { text: token.text, emphasis };
      default:
        return { text: token.raw, emphasis };
    }
  });
}

function convertToList({ items, ordered, start }: Tokens.List | Tokens.Generic): MarkdownBlock {
  return {
    kind: 'list',
    items: items.map((item: Tokens.ListItem, index: number) => ({
      marker: ordered ? `${start + index}.` : '•',
      spans: convertToSpans(item.tokens),
    })),
  };
}

function convertToBlock(token: Token): MarkdownBlock {
  switch (token.type) {
    case 'heading':
      return {
        kind: token.depth > 2 ? 'subheading' : 'heading',
        spans: convertToSpans(token.tokens),
      };
    case 'blockquote':
      return { kind: 'quote', spans: convertToSpans(token.tokens) };
    case 'list':
      return convertToList(token);
    default: {
      const firstChild = token.type === 'paragraph' ? token.tokens?.[0] : undefined;
      return firstChild?.type === 'image'
        ? { kind: 'figure', fileName: firstChild.href, caption: firstChild.text }
        : { kind: 'paragraph', spans: convertToSpans([token]) };
    }
  }
}

/** Covers the syntax that `tercio catalogue build` accepts. Any other syntax stays plain text. */
export function parseMarkdown(markdown: string): MarkdownBlock[] {
  return lexer(markdown)
    .filter((token) => token.type !== 'space')
    .map(convertToBlock);
}
