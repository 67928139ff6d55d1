import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { ScaledCigarCard } from '@/components/reference/ScaledCigarCard';
import { TitleBlock } from '@/components/reference/TitleBlock';

import { buildCatalogueCigar } from '../support/catalogueBuilders';

beforeEach(() => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } });
});

test('at 200% text, a cigar’s name reserves twice its usual width', () => {
  const cigar = buildCatalogueCigar();

  render(<ScaledCigarCard cigar={cigar} frameLengthMm={150} title="Anniversary" value="152 mm" />);

  expect(screen.getByText('Anniversary')).toHaveStyle({ flexBasis: 232 });
});

test('at 200% text, a tab’s first card has the title size of the other cards', () => {
  render(<TitleBlock overline="" title="Preparazione" summary="" trailing={null} />);

  expect(screen.getByText('Preparazione')).toHaveStyle({ fontSize: 18 });
});
