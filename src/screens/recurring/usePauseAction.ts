import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { describeNextPosting } from '../../components/describeRuleSave';
import { getRuleStatus, type RecurringRule } from '../../domain/recurringRule';
import { pauseRule, resumeRule } from '../../ledger/rules/ruleCommands';
import { useFormatter } from '../../state/FormatterProvider';
import { useLedgerMutation } from '../../state/useLedgerMutation';
import type { SheetAction } from '../../ui/overlays/ActionSheet';
import { useSnackbar } from '../../ui/overlays/SnackbarProvider';

/** Returns the menu action that pauses or resumes rule. It is hidden for an ended rule. */
export function usePauseAction(rule: RecurringRule, title: string): SheetAction {
  const formatter = useFormatter();
  const { showSnackbar } = useSnackbar();
  const pausing = useLedgerMutation(pauseRule, { onSuccess: () => showSnackbar({ message: `${title} paused` }) });
  const resuming = useLedgerMutation(resumeRule, {
    onSuccess(result) {
      const outcome = result.postedOccurrences.length > 0 ? `${title} resumed and added for today` : `${title} resumed`;
      showSnackbar({ message: `${outcome} · ${describeNextPosting(result.rule, formatter)}` });
    },
  });

  if (rule.isActive) {
    return {
      label: 'Pause',
      description: 'Adds nothing until you resume',
      icon: Pause,
      onPress: () => pausing.mutate(rule.id),
    };
  }
  return {
    label: 'Resume',
    description: 'Continues from today',
    icon: Play,
    isHidden: getRuleStatus(rule) === 'ended',
    onPress: () => resuming.mutate(rule.id),
  };
}
