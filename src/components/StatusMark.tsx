import type { ReactNode } from 'react';
import type { TransactionStatus } from '../domain/transaction';
import { Box } from '../ui/Box';
import { Text } from '../ui/Text';
import type { ThemeColor } from '../ui/theme/createTheme';

const MARKS: Record<TransactionStatus, { letter: string; color: ThemeColor; fill: ThemeColor; border: ThemeColor }> = {
  uncleared: { letter: '', color: 'text', fill: 'transparent', border: 'outline' },
  cleared: { letter: 'C', color: 'onAccent', fill: 'accent', border: 'accent' },
  reconciled: { letter: 'R', color: 'textSecondary', fill: 'fill', border: 'fill' },
  void: { letter: '–', color: 'textSecondary', fill: 'transparent', border: 'separator' },
};

export function StatusMark({ status }: { status: TransactionStatus }): ReactNode {
  const { letter, color, fill, border } = MARKS[status];
  return (
    <Box
      width={28}
      height={28}
      alignItems="center"
      justifyContent="center"
      borderRadius="pill"
      borderWidth={1.5}
      borderColor={border}
      backgroundColor={fill}
    >
      <Text variant="mark" color={color}>
        {letter}
      </Text>
    </Box>
  );
}
