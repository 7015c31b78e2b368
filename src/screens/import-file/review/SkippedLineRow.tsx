import type { ReactNode } from 'react';
import { SKIP_REASON_LABELS } from '../../../import/describeReadResult';
import type { SkippedLine } from '../../../import/statement';
import { useFormatter } from '../../../state/FormatterProvider';
import { ListRow } from '../../../ui/ListRow';

export function SkippedLineRow({ line }: { line: SkippedLine }): ReactNode {
  const title = SKIP_REASON_LABELS[line.reason];
  const subtitle = `Line ${useFormatter().formatInteger(line.lineNumber)}: ${line.text}`;
  return <ListRow title={title} subtitle={subtitle} accessibilityLabel={`${title}. ${subtitle}`} />;
}
