import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';

export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title="Something went wrong"
          message="This screen couldn’t be shown. Everything you saved is safe on this phone."
        >
          <Button label="Try again" onPress={resetErrorBoundary} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
