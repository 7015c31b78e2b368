import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { BackupComparison, LedgerSummary } from '../../backup/restore/compareWithLedger';
import { useFormatter } from '../../state/FormatterProvider';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

export function RestorePreview({ comparison }: { comparison: BackupComparison }): ReactNode {
  const { formatDate, formatInteger, formatTimestamp } = useFormatter();
  const snapshotSentence = comparison.ledger.accountCount > 0 ? 'A copy is kept first, so you can undo it. ' : '';
  return (
    <>
      <Notice
        icon={TriangleAlert}
        tone="warning"
        title="This replaces all data on this phone"
        message={`${snapshotSentence}Your theme, passcode and reminder stay.`}
      />
      <Section title="In this backup" value={formatTimestamp(comparison.backupCreatedAt)}>
        <RowGroup>
          <ComparisonRow
            title="Accounts"
            comparison={comparison}
            formatValue={({ accountCount }) => formatInteger(accountCount)}
          />
          <ComparisonRow
            title="Transactions"
            comparison={comparison}
            formatValue={({ transactionCount }) => formatInteger(transactionCount)}
          />
          <ComparisonRow
            title="Recurring"
            comparison={comparison}
            formatValue={({ ruleCount }) => formatInteger(ruleCount)}
          />
          <ComparisonRow
            title="Latest entry"
            comparison={comparison}
            formatValue={({ latestDate }) => (latestDate === null ? 'None' : formatDate(latestDate))}
          />
        </RowGroup>
      </Section>
    </>
  );
}

interface ComparisonRowProps {
  title: string;
  comparison: BackupComparison;
  formatValue: (summary: LedgerSummary) => string;
}

/** Shows the backup's value, and below it the ledger's value if the restore would change it. */
function ComparisonRow({ title, comparison, formatValue }: ComparisonRowProps): ReactNode {
  const backupValue = formatValue(comparison.backup);
  const ledgerValue = formatValue(comparison.ledger);
  const isChanged = comparison.ledger.accountCount > 0 && ledgerValue !== backupValue;
  const subtitle = isChanged ? `On this phone now: ${ledgerValue}` : undefined;
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={[title, backupValue, subtitle].filter(Boolean).join(', ')}
      trailing={
        <Text variant="bodyStrong" isTabular>
          {backupValue}
        </Text>
      }
    />
  );
}
