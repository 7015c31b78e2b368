import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { getRecentPayees } from '../../ledger/payees/payeeSuggestions';
import { useLedgerQuery } from '../../state/useLedgerQuery';
import { Box } from '../../ui/Box';
import { Chip } from '../../ui/Chip';
import { useTheme } from '../../ui/theme/useTheme';
import { useTemplateForm } from './useTemplateForm';

const MAX_CHIP_WIDTH = 240;

export function RecentPayeeChips(): ReactNode {
  const { spacing } = useTheme();
  const { control, pickPayee } = useTemplateForm();
  const [kind, payeeName] = useWatch({ control, name: ['kind', 'payeeName'] });
  const { data: payees = [] } = useLedgerQuery(
    ['recentPayees', kind],
    async (database) => (kind === 'transfer' ? [] : getRecentPayees(database, kind)),
    { shouldKeepPreviousData: true },
  );
  if (payees.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, marginHorizontal: -spacing.l }}
      contentContainerStyle={{ gap: spacing.s, paddingHorizontal: spacing.l }}
    >
      {payees.map((payee) => (
        <Box key={payee.id} maxWidth={MAX_CHIP_WIDTH}>
          <Chip label={payee.name} isHighlighted={payee.name === payeeName} onPress={() => pickPayee(payee)} />
        </Box>
      ))}
    </ScrollView>
  );
}
