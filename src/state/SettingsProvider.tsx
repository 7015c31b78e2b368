import { createContext, type ReactNode } from 'react';
import type { Settings } from '../domain/settings';
import { getSettings } from '../ledger/settings';
import { useRequiredContext } from '../ui/useRequiredContext';
import { AppThemeProvider } from './AppThemeProvider';
import { useLedgerQuery } from './useLedgerQuery';

const SettingsContext = createContext<Settings | null>(null);

/** Provides the settings and the theme that they select. */
export function SettingsProvider({
  initialSettings,
  children,
}: {
  initialSettings: Settings;
  children: ReactNode;
}): ReactNode {
  const { data: settings = initialSettings } = useLedgerQuery(['settings'], getSettings, {
    initialData: initialSettings,
  });
  return (
    <SettingsContext value={settings}>
      <AppThemeProvider themeId={settings.themeId}>{children}</AppThemeProvider>
    </SettingsContext>
  );
}

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}
