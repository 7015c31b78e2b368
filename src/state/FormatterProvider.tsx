import { createContext, type ReactNode } from 'react';
import { createDateFormatter, type DateFormatter } from '../domain/dateFormatter';
import { createMoneyFormatter, type MoneyFormatter } from '../domain/moneyFormatter';
import { useRequiredContext } from '../ui/useRequiredContext';
import { useServices } from './ServicesContext';
import { useSettings } from './SettingsProvider';
import { useToday } from './TodayProvider';

export type Formatter = MoneyFormatter & DateFormatter;

const FormatterContext = createContext<Formatter | null>(null);

export function FormatterProvider({ children }: { children: ReactNode }): ReactNode {
  const { locale, clock } = useServices();
  const { currency } = useSettings();
  const today = useToday();
  const formatter = {
    ...createMoneyFormatter(locale.languageTag, currency),
    ...createDateFormatter(locale.languageTag, today, () => clock.getTimeZone()),
  };
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'FormatterContext');
}
