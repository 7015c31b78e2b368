import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormatter } from '../../state/FormatterProvider';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useIsHeightCompact } from '../../ui/useIsHeightCompact';

interface WorksheetFooterProps {
  differenceMinor: number;
  hasHint: boolean;
  isFinishing: boolean;
  onFinish: () => void;
  /** Stays in view above the buttons. */
  children: ReactNode;
}

/** Repeats the difference where DifferenceCard scrolls away. Later only leaves: each check is already stored. */
export function WorksheetFooter({
  differenceMinor,
  hasHint,
  isFinishing,
  onFinish,
  children,
}: WorksheetFooterProps): ReactNode {
  const navigation = useNavigation();
  const isHeightCompact = useIsHeightCompact();
  const differenceText = `Difference ${useFormatter().formatMoney(Math.abs(differenceMinor))}`;
  const isBalanced = differenceMinor === 0;
  useAnnouncement(differenceText);
  return (
    <Footer>
      {children}
      {isHeightCompact && (
        <Box flexDirection="row" flexWrap="wrap" justifyContent="center" columnGap="m">
          <Text variant="label" color={isBalanced ? 'accent' : 'text'} textAlign="center" isTabular>
            {differenceText}
          </Text>
          {hasHint && (
            <Text variant="label" color="warning">
              Scroll for a hint
            </Text>
          )}
        </Box>
      )}
      <Box flexDirection="row" gap="m">
        <Box flexGrow={1}>
          <Button label="Later" variant="secondary" onPress={() => navigation.goBack()} />
        </Box>
        <Box flexGrow={4}>
          <Button label="Finish" isDisabled={!isBalanced} isBusy={isFinishing} onPress={onFinish} />
        </Box>
      </Box>
    </Footer>
  );
}
