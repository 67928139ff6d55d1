import { buildTasting } from '../support/builders';
import { pressButton, renderApp } from '../support/renderApp';

test('check 8: Export PDF opens the share sheet with a PDF that lists both entries', async () => {
  const tastings = [buildTasting({ name: 'Lusitanias' }), buildTasting({ name: 'Shorts' })];
  const { sharing } = await renderApp({ tastings });

  await pressButton('Export PDF');

  const uri = 'file:///exports/Tercio-My-Cigars-2027-01-08.pdf';
  expect(sharing.shares).toEqual([{ uri, mimeType: 'application/pdf' }]);
  expect(sharing.files.get(uri)).toContain('<h1>Lusitanias</h1>');
  expect(sharing.files.get(uri)).toContain('<h1>Shorts</h1>');
});
