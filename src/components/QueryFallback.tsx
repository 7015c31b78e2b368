import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { LoadingState } from '../ui/LoadingState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollContent } from '../ui/ScrollContent';

interface QueryFallbackProps {
  query: { error: Error | null; refetch: () => unknown };
}

/** The loading or error state of a query that has no data to show. */
export function QueryFallback({ query }: QueryFallbackProps): ReactNode {
  if (query.error === null) return <LoadingState />;
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="warning"
      title="Couldn’t load this"
      message="Your records couldn’t be read just now. Nothing has been changed."
    >
      <Button label="Try again" onPress={query.refetch} />
    </EmptyState>
  );
}

/** QueryFallback as a whole pushed screen. */
export function ScreenFallback({ query, title }: QueryFallbackProps & { title?: string }): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollContent>
        <QueryFallback query={query} />
      </ScrollContent>
    </Screen>
  );
}
