import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Dimensions, Platform, StyleSheet, Text, TextInput, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { TextField } from '@/components/ui/form/TextField';
import { ScreenHeader } from '@/components/ui/screen/ScreenHeader';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { sizes } from '@/constants/theme';

describe('a text field on Android', () => {
  function NameForm() {
    const { control } = useForm({ defaultValues: { name: '' } });
    return <TextField control={control} name="name" label="Name" />;
  }

  function queryOverlay() {
    return screen.UNSAFE_queryByProps({ accessible: false, focusable: false });
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    render(<NameForm />);
  });

  test('is focused by a tap on the overlay that lets drags scroll the form', () => {
    fireEvent.press(queryOverlay());

    expect(screen.UNSAFE_getByType(TextInput).instance.focus).toHaveBeenCalled();
  });

  test('has no overlay while focused, so that text can be selected', () => {
    fireEvent(screen.getByLabelText('Name'), 'focus');

    expect(queryOverlay()).toBeNull();
  });
});

test('the header spacer has no width when pixel rounding narrows the trailing button', () => {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ScreenHeader isTabRoot title="Guide" trailing={<Text>Done</Text>} />
    </SafeAreaInsetsContext>,
  );
  const layout = { width: sizes.touchTarget - 0.1 };

  fireEvent(screen.getByText('Done'), 'layout', { nativeEvent: { layout } });

  const actual = screen
    .UNSAFE_getAllByType(View)
    .flatMap((view) => StyleSheet.flatten(view.props.style).maxWidth ?? []);
  expect(actual).toEqual([0]);
});

test.each([
  { fontScale: 1, expected: ['Robusto'] },
  { fontScale: 2, expected: ['Thumbnail', 'Robusto'] },
])('at font scale $fontScale, a row’s text column holds $expected', ({ fontScale, expected }) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

  render(<SummaryRow thumbnail={<Text>Thumbnail</Text>} title="Robusto" />);

  const [, textColumn] = screen.UNSAFE_getAllByType(View);
  const actual = within(textColumn)
    .getAllByRole('text')
    .map((text) => text.props.children);
  expect(actual).toEqual(expected);
});
