import { createContext, useContext, useMemo, type ReactNode } from 'react';
import type { UnitSystem } from '../domain/displaySettings';
import { createFormatter, type Formatter } from '../utils/formatter';
import { useDevice } from './ServicesContext';
import { useToday } from './TodayContext';

const FormatterContext = createContext<Formatter | null>(null);

export function FormatterProvider({
  unitSystem,
  children,
}: {
  unitSystem: UnitSystem;
  children: ReactNode;
}) {
  const { localization } = useDevice();
  const today = useToday();
  const formatter = useMemo(
    () => createFormatter(localization.getLocale(), unitSystem, today),
    [localization, unitSystem, today],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (!formatter) throw new Error('useFormatter was called outside FormatterProvider');
  return formatter;
}
