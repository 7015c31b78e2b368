import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { getNextPostingDate, type RecurringRule } from '../../domain/recurringRule';
import {
  postNextOccurrence,
  skipNextOccurrence,
  undoRuleAdvance,
  type RuleAdvance,
} from '../../ledger/rules/occurrenceCommands';
import { useFormatter } from '../../state/FormatterProvider';
import { useServices } from '../../state/ServicesContext';
import { useLedgerMutation } from '../../state/useLedgerMutation';
import type { SheetAction } from '../../ui/overlays/ActionSheet';
import { useSnackbar } from '../../ui/overlays/SnackbarProvider';

/** Returns the menu actions that post and skip the next occurrence of rule. Both offer Undo. */
export function useNextOccurrenceActions(rule: RecurringRule, title: string): SheetAction[] {
  const { haptics } = useServices();
  const { showSnackbar } = useSnackbar();
  const dateText = useFormatter().formatDate(getNextPostingDate(rule));
  const { mutate: undoAdvance } = useLedgerMutation(undoRuleAdvance);

  function reportAdvance(advance: RuleAdvance | null, message: string): void {
    if (advance === null) return;
    haptics.playSuccess();
    showSnackbar({ message, action: { label: 'Undo', onPress: () => undoAdvance(advance) } });
  }

  const posting = useLedgerMutation(postNextOccurrence, {
    onSuccess: (advance) => reportAdvance(advance, `${title} added to your register`),
  });
  const skipping = useLedgerMutation(skipNextOccurrence, {
    onSuccess: (advance) => reportAdvance(advance, `${title} skipped for ${dateText}`),
  });

  return [
    {
      label: 'Post now',
      description: `Adds it today instead of ${dateText}`,
      icon: CalendarCheck,
      onPress: () => posting.mutate(rule),
    },
    {
      label: `Skip ${dateText}`,
      description: 'Later dates stay as they are',
      icon: SkipForward,
      onPress: () => skipping.mutate(rule),
    },
  ];
}
