import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { CategoriesProvider } from './CategoriesProvider';
import { FormatterProvider } from './FormatterProvider';
import type { Session } from './openSession';
import { SavedTransactionProvider } from './SavedTransactionProvider';
import { SessionContext } from './SessionContext';
import { SettingsProvider } from './SettingsProvider';
import { TodayProvider } from './TodayProvider';

/** Provides everything that depends on the open database. */
export function SessionProvider({ session, children }: { session: Session; children: ReactNode }): ReactNode {
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <SettingsProvider initialSettings={session.initialSettings}>
          <CategoriesProvider initialCategories={session.initialCategories}>
            <TodayProvider>
              <FormatterProvider>
                <SavedTransactionProvider>{children}</SavedTransactionProvider>
              </FormatterProvider>
            </TodayProvider>
          </CategoriesProvider>
        </SettingsProvider>
      </QueryClientProvider>
    </SessionContext>
  );
}
