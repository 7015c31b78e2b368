import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useOtherAccountName } from '../../components/describeRule';
import { getRuleEffectMinor, type RecurringRule } from '../../domain/recurringRule';
import { ActionSheet } from '../../ui/overlays/ActionSheet';
import { useDeleteRuleAction } from './useDeleteRuleAction';
import { useNextOccurrenceActions } from './useNextOccurrenceActions';
import { usePauseAction } from './usePauseAction';

interface RuleActionSheetProps {
  rule: RecurringRule;
  /** The account from which the rule is seen. */
  accountId: string;
  /** Offers to post or skip the next occurrence. */
  hasOccurrenceActions: boolean;
  onClose: () => void;
}

export function RuleActionSheet({ rule, accountId, hasOccurrenceActions, onClose }: RuleActionSheetProps): ReactNode {
  const navigation = useNavigation();
  const otherAccountName = useOtherAccountName(rule, accountId);
  const preposition = getRuleEffectMinor(rule, accountId) > 0 ? 'from' : 'to';
  const title = rule.kind === 'transfer' ? `Transfer ${preposition} ${otherAccountName}` : rule.payeeName;
  const occurrenceActions = useNextOccurrenceActions(rule, title);
  const pauseAction = usePauseAction(rule, title);
  const deleteAction = useDeleteRuleAction(rule.id);
  const actions = [
    ...(hasOccurrenceActions ? occurrenceActions : []),
    pauseAction,
    { label: 'Edit', icon: Pencil, onPress: () => navigation.navigate('RecurringForm', { ruleId: rule.id }) },
    deleteAction,
  ];
  return <ActionSheet title={title} actions={actions} onClose={onClose} />;
}
