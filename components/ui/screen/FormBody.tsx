import { noop } from 'es-toolkit';
import {
  createContext,
  useCallback,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { sizes, spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';

import { ScreenFooter } from './ScreenFooter';
import { bodyStyles } from './ScrollBody';

/** For invalid fields that take no keyboard focus; the others are scrolled to when focused. */
export const ScrollToFieldContext = createContext<(field: View) => void>(noop);

interface FormBodyProps {
  /** Stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function FormBody({ footer, children }: FormBodyProps): ReactElement {
  const bottomInset = useBottomInset();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = spacing.xl + (footer ? 0 : bottomInset);

  const scrollToField = useCallback((field: View) => {
    if (!contentRef.current) return;
    field.measureLayout(contentRef.current, (_, top) => {
      scrollRef.current?.scrollTo({ y: Math.max(0, top - sizes.row) });
    });
  }, []);

  return (
    <ScrollToFieldContext value={scrollToField}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        // The extra row keeps the field's error message visible too.
        bottomOffset={footerHeight + sizes.row}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} style={[bodyStyles.content, { paddingBottom }]}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset - spacing.md }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <ScreenFooter>{footer}</ScreenFooter>
        </KeyboardStickyView>
      )}
    </ScrollToFieldContext>
  );
}
