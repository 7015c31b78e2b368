import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { Projection } from '../../ledger/rules/buildProjection';
import { useFormatter } from '../../state/FormatterProvider';
import { Box } from '../../ui/Box';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/useTheme';
import { Touchable } from '../../ui/Touchable';
import { describeLowestBalance } from './describeProjection';

/** A warning that opens the Upcoming screen of the projected account. */
export function OverdraftCard({ title, projection }: { title: string; projection: Projection }): ReactNode {
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const message = describeLowestBalance(projection, useFormatter());
  return (
    <Touchable
      role="button"
      aria-label={`Warning: ${title}. ${message}`}
      onPress={() => navigation.navigate('Upcoming', { accountId: projection.account.id })}
      flexDirection="row"
      alignItems="center"
      gap="m"
      paddingHorizontal="l"
      paddingVertical="m"
      borderRadius="card"
      backgroundColor="warningFill"
    >
      <Icon icon={TriangleAlert} color="warning" size={22} />
      <Box flex={1} gap="xxs">
        <Text variant={isLargeText ? 'detailStrong' : 'label'} color="warning">
          {title}
        </Text>
        <Text variant="detail" color="warning">
          {message}
        </Text>
      </Box>
      <Icon icon={ChevronRight} color="warning" size={18} />
    </Touchable>
  );
}
