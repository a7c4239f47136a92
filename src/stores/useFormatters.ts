import { createContext, useContext } from 'react';
import type { Formatters } from '../i18n/Formatters';

export const FormattersContext = createContext<Formatters | null>(null);

/** Returns the formatters of the interface language. */
export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext);
  if (!formatters) throw new Error('useFormatters was called outside FormattersContext');
  return formatters;
}
