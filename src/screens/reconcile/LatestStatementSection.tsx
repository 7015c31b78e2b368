import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { AccountType } from '../../domain/account';
import type { LatestReconciliation } from '../../ledger/reconciliations/reconciliationQueries';
import { useFormatter } from '../../state/FormatterProvider';
import { Box } from '../../ui/Box';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { PastStatementRow } from '../reconciliation-history/PastStatementRow';

interface LatestStatementSectionProps {
  accountType: AccountType;
  latest: LatestReconciliation;
}

export function LatestStatementSection({ accountType, latest }: LatestStatementSectionProps): ReactNode {
  const { formatMoney } = useFormatter();
  return (
    <Section title="Last statement">
      <Box gap="s">
        <Card>
          <PastStatementRow accountType={accountType} reconciliation={latest} />
        </Card>
        {latest.discrepancyMinor !== 0 && (
          <Notice
            icon={TriangleAlert}
            tone="warning"
            title={`That statement is now off by ${formatMoney(Math.abs(latest.discrepancyMinor))}`}
            message="A reconciled transaction or the opening balance was changed after you finished it."
          />
        )}
      </Box>
    </Section>
  );
}
