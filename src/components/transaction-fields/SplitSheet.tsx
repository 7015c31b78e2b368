import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { evaluateAmountExpression } from '../../domain/amountExpression';
import type { CategoryKind } from '../../domain/category';
import { toDecimalText } from '../../domain/money';
import { getSplitRemainderMinor, sumSplitParts, type SplitPart } from '../../domain/transaction';
import { useFormatter } from '../../state/FormatterProvider';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { SheetFrame, SheetPortal } from '../../ui/overlays/Sheet';
import { ProgressBar } from '../../ui/ProgressBar';
import { RowGroup } from '../../ui/RowGroup';
import { Text } from '../../ui/Text';
import { SplitDraftRow } from './SplitDraftRow';
import { parseDraftAmount, toSplitDraft, toSplitParts } from './splitDrafts';
import { useTemplateForm } from './useTemplateForm';

interface SplitSheetProps {
  kind: CategoryKind;
  onClose: () => void;
}

/** Edits the split of the enclosing form. A split that is left with one part becomes a plain category. */
export function SplitSheet({ kind, onClose }: SplitSheetProps): ReactNode {
  const { currency } = useFormatter();
  const { getValues, changeValues } = useTemplateForm();
  const { splits, categoryId, amountExpression } = getValues();
  const totalMinor = evaluateAmountExpression(amountExpression, currency.exponent) ?? 0;

  function applyParts(parts: SplitPart[]): void {
    onClose();
    const [firstPart] = parts;
    changeValues({ splits: parts.length > 1 ? parts : [] });
    if (firstPart === undefined) return;
    changeValues({ categoryId: parts.length > 1 ? null : firstPart.categoryId, isCategoryPicked: true });
    const partTotalMinor = sumSplitParts(parts);
    if (totalMinor === 0 && partTotalMinor > 0) {
      changeValues({ amountExpression: toDecimalText(partTotalMinor, currency), amountSource: 'stored' });
    }
  }

  return (
    <SheetPortal>
      <SplitEditor
        kind={kind}
        totalMinor={totalMinor}
        initialParts={splits.length > 0 ? splits : [{ categoryId }, {}]}
        onClose={applyParts}
      />
    </SheetPortal>
  );
}

interface SplitEditorProps {
  kind: CategoryKind;
  /** 0 if the form has no amount yet. The parts then set it. */
  totalMinor: number;
  initialParts: Partial<SplitPart>[];
  onClose: (parts: SplitPart[]) => void;
}

function SplitEditor({ kind, totalMinor, initialParts, onClose }: SplitEditorProps): ReactNode {
  const formatter = useFormatter();
  const [drafts, setDrafts] = useState(() => initialParts.map((part) => toSplitDraft(part, formatter)));
  const parts = toSplitParts(drafts, formatter);
  const remainderMinor = totalMinor === 0 ? 0 : getSplitRemainderMinor(totalMinor, parts);
  const isComplete = remainderMinor === 0 && drafts.every((draft) => parseDraftAmount(draft, formatter) !== null);
  return (
    <SheetFrame
      title="Split among categories"
      isFullHeight
      header={totalMinor > 0 && <RemainderSummary totalMinor={totalMinor} remainderMinor={remainderMinor} />}
      footer={<Button label="Done" isDisabled={!isComplete} onPress={() => onClose(parts)} />}
      onClose={() => onClose(parts)}
    >
      <RowGroup>
        {drafts.map((draft, index) => (
          <SplitDraftRow
            key={index}
            kind={kind}
            partNumber={index + 1}
            draft={draft}
            remainderMinor={parts.length > 0 ? remainderMinor : 0}
            onChange={(nextDraft) => setDrafts(drafts.with(index, nextDraft))}
            onRemove={() => setDrafts(drafts.toSpliced(index, 1))}
          />
        ))}
      </RowGroup>
      <Button
        label="Add a part"
        icon={Plus}
        variant="secondary"
        onPress={() => setDrafts([...drafts, toSplitDraft({}, formatter)])}
      />
    </SheetFrame>
  );
}

function RemainderSummary({ totalMinor, remainderMinor }: { totalMinor: number; remainderMinor: number }): ReactNode {
  const { formatMoney } = useFormatter();
  const color = remainderMinor < 0 ? 'expense' : 'accent';
  const remainderText = `${formatMoney(Math.abs(remainderMinor))} ${remainderMinor < 0 ? 'too much' : 'left'}`;
  return (
    <Box gap="s" paddingHorizontal="xs" paddingBottom="s">
      <Box flexDirection="row" flexWrap="wrap" justifyContent="space-between" columnGap="m">
        <Text color="textSecondary">Total {formatMoney(totalMinor)}</Text>
        <Text variant="bodyStrong" color={color}>
          {remainderMinor === 0 ? 'All assigned' : remainderText}
        </Text>
      </Box>
      <ProgressBar fraction={1 - remainderMinor / totalMinor} color={color} />
    </Box>
  );
}
