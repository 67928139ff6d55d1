import { html, trustMarkup } from '@/services/sharing/pdf/html';

test.each([
  ['escapes text', '<b>"A" & \'B\'</b>', '&lt;b&gt;&quot;A&quot; &amp; &#39;B&#39;&lt;/b&gt;'],
  ['escapes nested text only once', html`<i>${'&'}</i>`, '<i>&amp;</i>'],
  ['joins a list without a separator', [html`<br />`, html`<hr />`], '<br /><hr />'],
  ['keeps trusted markup', trustMarkup('<svg></svg>'), '<svg></svg>'],
  ['renders zero', 0, '0'],
  ['renders nothing for false', false, ''],
] as const)('%s', (_, value, expected) => {
  expect(html`${value}`.safeMarkup).toBe(expected);
});
