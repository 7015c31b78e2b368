import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import type { CategoryKind } from '../../domain/category';
import { useCategories } from '../../state/CategoriesProvider';
import { useFormatter } from '../../state/FormatterProvider';
import { Box } from '../../ui/Box';
import { Chip } from '../../ui/Chip';
import { FieldMessage } from '../../ui/FieldMessage';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { Input } from '../../ui/Input';
import { RowContent } from '../../ui/RowContent';
import { MIN_TOUCH_SIZE } from '../../ui/theme/createTheme';
import { useTheme } from '../../ui/theme/useTheme';
import { Touchable } from '../../ui/Touchable';
import { useDisclosure } from '../../ui/useDisclosure';
import { getCategoryAppearance } from '../categoryAppearance';
import { CategorySheet } from '../CategorySheet';
import { parseDraftAmount, toSplitDraft, type SplitDraft } from './splitDrafts';

interface SplitDraftRowProps {
  kind: CategoryKind;
  partNumber: number;
  draft: SplitDraft;
  /** Offered while the draft has no amount, unless it is 0. */
  remainderMinor: number;
  onChange: (draft: SplitDraft) => void;
  onRemove: () => void;
}

export function SplitDraftRow({
  kind,
  partNumber,
  draft,
  remainderMinor,
  onChange,
  onRemove,
}: SplitDraftRowProps): ReactNode {
  const formatter = useFormatter();
  const { isLargeText } = useTheme();
  const category = useCategories().findCategory(draft.categoryId);
  const sheet = useDisclosure();
  const categoryName = category?.name ?? 'Choose category';
  return (
    <Box paddingStart="l" paddingEnd="s" paddingVertical="s">
      <Box flexDirection="row" flexWrap="wrap" alignItems="center" gap="xs">
        <Touchable
          role="button"
          aria-label={`Part ${partNumber} category, ${categoryName}`}
          onPress={sheet.open}
          flexGrow={8}
          flexBasis={isLargeText ? '100%' : 110}
          minHeight={MIN_TOUCH_SIZE}
          justifyContent="center"
        >
          <RowContent
            title={categoryName}
            titleColor={category ? 'text' : 'accent'}
            subtitle={draft.memo}
            leading={<IconTile {...getCategoryAppearance(category)} size="small" />}
          />
        </Touchable>
        <Box
          flexDirection="row"
          flexGrow={1}
          flexBasis={88}
          paddingHorizontal="m"
          borderRadius="tile"
          backgroundColor="fill"
        >
          <Input
            aria-label={`Part ${partNumber} amount`}
            placeholder={formatter.formatAmountInput(0)}
            inputMode="decimal"
            selectTextOnFocus
            value={draft.amountText}
            onChangeText={(amountText) => onChange({ ...draft, amountText })}
            style={{ textAlign: 'right' }}
          />
        </Box>
        <IconButton icon={X} label={`Remove part ${partNumber}`} onPress={onRemove} />
      </Box>
      <Box flexDirection="row" flexWrap="wrap" justifyContent="flex-end" columnGap="s" paddingEnd="xs">
        {draft.isDeduction && (
          <Chip
            role="checkbox"
            label="Subtracted"
            icon={Minus}
            isHighlighted
            onPress={() => onChange({ ...draft, isDeduction: false })}
          />
        )}
        {draft.amountText === '' && remainderMinor !== 0 && (
          <Chip
            label={`Use the rest, ${formatter.formatMoney(remainderMinor)}`}
            isHighlighted
            onPress={() => onChange(toSplitDraft({ ...draft, amountMinor: remainderMinor }, formatter))}
          />
        )}
        {parseDraftAmount(draft, formatter) === null && (
          <FieldMessage message={`Enter an amount such as ${formatter.formatAmountInput(1250)}.`} />
        )}
      </Box>
      {sheet.isOpen && (
        <CategorySheet
          kind={kind}
          value={draft.categoryId}
          onChange={(categoryId) => onChange({ ...draft, categoryId })}
          onClose={sheet.close}
        />
      )}
    </Box>
  );
}
