import { screen } from '@testing-library/react-native';

import { buildListItem } from './builders';
import { renderApp } from './renderApp';

export function renderHumidor(...rows) {
  return renderApp({ url: '/humidor', isPremium: true, listItems: rows.map(buildListItem) });
}

export function renderToTry(...rows) {
  const listItems = rows.map((row) => buildListItem({ ...row, list: 'toTry' }));
  return renderApp({ url: '/to-try', isPremium: true, listItems });
}

export function getListedQuantities() {
  return screen
    .queryAllByRole('button', { name: /^Quantity/ })
    .map((button) => button.props.accessibilityLabel);
}
