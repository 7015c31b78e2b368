import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card } from '../ui/Card';
import { MIN_TOUCH_SIZE } from '../ui/theme/createTheme';
import { useTheme } from '../ui/theme/useTheme';

/** The card around a MonthGrid. It covers the screen's margins where a day would be narrower than MIN_TOUCH_SIZE. */
export function MonthGridCard({ children }: { children: ReactNode }): ReactNode {
  const { spacing } = useTheme();
  const gridWidth = useWindowDimensions().width - 2 * (spacing.l + spacing.xs);
  if (gridWidth >= 7 * MIN_TOUCH_SIZE) return <Card>{children}</Card>;
  return (
    <Card borderRadius="none" style={{ marginHorizontal: -spacing.l }}>
      {children}
    </Card>
  );
}
