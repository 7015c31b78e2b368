import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusMark } from '../../components/StatusMark';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { RowGroup } from '../../ui/RowGroup';
import { useTheme } from '../../ui/theme/useTheme';

const ILLUSTRATION_ROWS = [
  { status: 'uncleared', payeeWidth: 96 },
  { status: 'cleared', payeeWidth: 70 },
  { status: 'reconciled', payeeWidth: 110 },
] as const;

export function FirstLaunchState(): ReactNode {
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  return (
    <EmptyState
      illustration={!isLargeText && <RegisterIllustration />}
      title="Know your real balance"
      message={'Write it down and see what is left.\nEverything stays on this phone.'}
    >
      <Button label="Add your first account" onPress={() => navigation.navigate('AccountForm', {})} />
      <Button label="Restore a backup" variant="plain" onPress={() => navigation.navigate('Backup')} />
    </EmptyState>
  );
}

function RegisterIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <Box
      aria-hidden
      width={250}
      marginBottom="xl"
      borderRadius="card"
      style={{ boxShadow: `0 12px 28px ${colors.shadow}`, transform: [{ rotate: '-3deg' }] }}
    >
      <RowGroup inset="smallTile">
        {ILLUSTRATION_ROWS.map(({ status, payeeWidth }) => (
          <Box key={status} flexDirection="row" alignItems="center" gap="m" height={50} paddingHorizontal="l">
            <StatusMark status={status} />
            <Box flex={1}>
              <Box width={payeeWidth} height={9} borderRadius="pill" backgroundColor="fill" />
            </Box>
            <Box width={44} height={9} borderRadius="pill" backgroundColor="accentFill" />
          </Box>
        ))}
      </RowGroup>
    </Box>
  );
}
