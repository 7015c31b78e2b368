import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { ACCOUNT_APPEARANCES } from '../../components/accountAppearance';
import { ScreenFallback } from '../../components/QueryFallback';
import type { Account } from '../../domain/account';
import { groupActiveAccounts } from '../../domain/accountTotals';
import { reorderAccounts } from '../../ledger/accounts/accountCommands';
import { useAccounts } from '../../state/useAccounts';
import { useLedgerMutation } from '../../state/useLedgerMutation';
import { Box } from '../../ui/Box';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/useTheme';
import { useContentPadding } from '../../ui/useContentPadding';
import { ACCOUNT_NAME_LINE_COUNT } from './AccountRow';

const TITLE = 'Reorder accounts';

export function ReorderAccountsScreen(): ReactNode {
  const query = useAccounts();
  const reordering = useLedgerMutation(reorderAccounts);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const { spacing } = useTheme();
  const padding = useContentPadding();
  if (query.data === undefined) return <ScreenFallback title={TITLE} query={query} />;

  const groups = groupActiveAccounts(query.data).filter((group) => group.accounts.length > 1);
  const saveOrder = (accounts: Account[]): void => reordering.mutate(accounts.map((account) => account.id));
  return (
    <Screen>
      <ScreenHeader title={TITLE} />
      <Animated.ScrollView ref={scrollRef} contentContainerStyle={{ ...padding, gap: spacing.l }}>
        <Text variant="detail" color="textSecondary" textAlign="center">
          Drag a handle, or tap an arrow.{'\n'}Accounts move only within their type.
        </Text>
        {groups.map(({ type, accounts }) => (
          <Section key={type} title={ACCOUNT_APPEARANCES[type].groupLabel}>
            <Sortable.Grid
              data={accounts}
              customHandle
              rowGap={spacing.s}
              activeItemScale={1.02}
              overDrag="vertical"
              scrollableRef={scrollRef}
              onDragEnd={({ data }) => saveOrder(data)}
              renderItem={({ item, index }) => (
                <ReorderRow
                  account={item}
                  isFirst={index === 0}
                  onMoveUp={() => saveOrder(accounts.toSpliced(index, 1).toSpliced(index - 1, 0, item))}
                />
              )}
            />
          </Section>
        ))}
      </Animated.ScrollView>
    </Screen>
  );
}

interface ReorderRowProps {
  account: Account;
  isFirst: boolean;
  onMoveUp: () => void;
}

function ReorderRow({ account, isFirst, onMoveUp }: ReorderRowProps): ReactNode {
  return (
    <Card flexDirection="row" alignItems="center">
      <Box flex={1}>
        <ListRow
          title={account.name}
          titleLineCount={ACCOUNT_NAME_LINE_COUNT}
          leading={<IconTile {...ACCOUNT_APPEARANCES[account.type]} />}
        />
      </Box>
      <IconButton icon={ArrowUp} label={`Move ${account.name} up`} isDisabled={isFirst} onPress={onMoveUp} />
      <Sortable.Handle>
        <Box testID={`Drag ${account.name}`} padding="l">
          <Icon icon={GripVertical} color="textSecondary" />
        </Box>
      </Sortable.Handle>
    </Card>
  );
}
