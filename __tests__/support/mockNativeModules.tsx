import type { ModalProps } from 'react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// The router's testing library installs this mock, which lacks `useReducedMotion`.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock('expo-localization', () => {
  const locales = [{ languageCode: 'en', regionCode: 'IE', currencyCode: 'EUR' }];
  return { useLocales: jest.fn(() => locales) };
});

// The preset's native module lacks Android's `performHapticsAsync`.
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn().mockResolvedValue(undefined),
  selectionAsync: jest.fn().mockResolvedValue(undefined),
}));

// The real component loads its font asynchronously, outside `act`.
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => 'MaterialIcon');

// React Native's mock never calls `onDismiss`, which iOS does once a modal has closed.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useRef } = jest.requireActual('react');

  function MockModal({ visible, onDismiss, ...props }: ModalProps) {
    const wasVisible = useRef(visible);
    useEffect(() => {
      if (wasVisible.current && !visible && process.env.EXPO_OS === 'ios') onDismiss?.();
      wasVisible.current = visible;
    });
    return visible ? createElement('Modal', props) : null;
  }
  return { __esModule: true, default: MockModal };
});
