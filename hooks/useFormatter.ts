import { invariant } from 'es-toolkit';
import { createContext, useContext } from 'react';

import type { Formatter } from '@/services/locale/formatter';

export const FormatterContext = createContext<Formatter | null>(null);

export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  invariant(formatter, 'useFormatter requires a FormatterContext provider');
  return formatter;
}
