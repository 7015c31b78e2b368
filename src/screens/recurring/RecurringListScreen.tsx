import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { AccountFilterChip } from '../../components/AccountFilterChip';
import { QueryFallback } from '../../components/QueryFallback';
import { isRuleOfAccount } from '../../domain/recurringRule';
import { useRules } from '../../state/useRules';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { RuleList } from './RuleList';

export function RecurringListScreen({ route }: StaticScreenProps<{ accountId: string }>): ReactNode {
  const navigation = useNavigation();
  const [accountId, setAccountId] = useState<string | null>(route.params.accountId);
  const query = useRules();
  const rules = query.data?.filter((rule) => accountId === null || isRuleOfAccount(rule, accountId));

  function openNewRule(): void {
    navigation.navigate('RecurringForm', { accountId: accountId ?? route.params.accountId });
  }

  return (
    <Screen>
      <ScreenHeader
        title="Recurring"
        action={<IconButton icon={Plus} label="Add recurring transaction" onPress={openNewRule} />}
      />
      <Box flexDirection="row" justifyContent="center" paddingHorizontal="l" paddingBottom="s">
        <AccountFilterChip value={accountId} onChange={setAccountId} />
      </Box>
      {rules === undefined && (
        <ScrollContent>
          <QueryFallback query={query} />
        </ScrollContent>
      )}
      {rules?.length === 0 && <NoRulesState onAdd={openNewRule} />}
      {rules !== undefined && rules.length > 0 && <RuleList rules={rules} accountId={accountId} />}
    </Screen>
  );
}

function NoRulesState({ onAdd }: { onAdd: () => void }): ReactNode {
  return (
    <ScrollContent>
      <EmptyState
        icon={Repeat}
        title="Nothing recurring yet"
        message="Enter your pay, rent or a regular bill once. It’s added to your register each time it comes due."
      >
        <Button label="Add a bill or deposit" onPress={onAdd} />
      </EmptyState>
    </ScrollContent>
  );
}
