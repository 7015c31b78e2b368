import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { FREQUENCY_LABELS } from '../../components/describeRule';
import { useRules } from '../../state/useRules';
import { PickerRow } from '../../ui/PickerRow';
import { MakeRecurringRow } from './MakeRecurringRow';

/** Opens the rule that the transaction is an occurrence of. */
export function RuleLinkRow({ ruleId }: { ruleId: string }): ReactNode {
  const navigation = useNavigation();
  const { data: rules } = useRules();
  const rule = rules?.find(({ id }) => id === ruleId);
  const isRuleDeleted = rules !== undefined && rule === undefined;
  if (isRuleDeleted) return <MakeRecurringRow />;
  return (
    <PickerRow
      icon={Repeat}
      label="Recurring"
      value={rule ? FREQUENCY_LABELS[rule.frequency] : ''}
      onPress={() => navigation.navigate('RecurringForm', { ruleId })}
    />
  );
}
