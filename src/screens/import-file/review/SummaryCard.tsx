import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import type { ImportPreview } from '../../../import/preview/importPreview';
import type { ImportSummary } from '../../../import/preview/summarizeImport';
import { useFormatter } from '../../../state/FormatterProvider';
import { Box } from '../../../ui/Box';
import { Card } from '../../../ui/Card';
import { IconTile } from '../../../ui/IconTile';
import { ListRow } from '../../../ui/ListRow';
import { Separator } from '../../../ui/Separator';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/useTheme';

interface SummaryCardProps {
  fileName: string;
  preview: ImportPreview;
  summary: ImportSummary;
}

function describeDestination({ accounts }: ImportPreview): string {
  const [first, second] = accounts;
  if (first === undefined || second !== undefined) return `${accounts.length} accounts`;
  return first.isNew ? `a new account, ${first.account.name}` : first.account.name;
}

export function SummaryCard({ fileName, preview, summary }: SummaryCardProps): ReactNode {
  const { formatDateRange } = useFormatter();
  const { isLargeText } = useTheme();
  return (
    <Card>
      <ListRow
        title={fileName}
        subtitle={
          <Box flexDirection="row" flexWrap="wrap" columnGap="xs">
            <Text variant="detail" color="textSecondary">
              {formatDateRange(preview.dateRange)} ·
            </Text>
            <Text variant="detail" color="textSecondary">
              into {describeDestination(preview)}
            </Text>
          </Box>
        }
        leading={<IconTile icon={FileText} tone="slate" />}
      />
      <Box paddingHorizontal="l">
        <Separator />
      </Box>
      <Box
        flexDirection={isLargeText ? 'column' : 'row'}
        justifyContent="space-around"
        paddingHorizontal={isLargeText ? 'l' : 'xs'}
        paddingVertical="m"
      >
        <Count label="Matched" count={summary.clearedCount} />
        <Count label="New" count={summary.addedCount} />
        <Count label="Already here" count={summary.presentCount} />
        {preview.skippedLines.length > 0 && <Count label="Skipped" count={preview.skippedLines.length} />}
      </Box>
    </Card>
  );
}

function Count({ label, count }: { label: string; count: number }): ReactNode {
  const countText = useFormatter().formatInteger(count);
  const { isLargeText } = useTheme();
  return (
    <Box
      accessible
      role="group"
      aria-label={`${label} ${countText}`}
      flexDirection={isLargeText ? 'row' : 'column'}
      alignItems="center"
      justifyContent="space-between"
    >
      <Text variant="detail" color="textSecondary">
        {label}
      </Text>
      <Text variant="headline" isTabular>
        {countText}
      </Text>
    </Box>
  );
}
