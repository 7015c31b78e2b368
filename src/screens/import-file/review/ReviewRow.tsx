import CheckCheck from 'lucide-react-native/icons/check-check';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { AmountText } from '../../../components/AmountText';
import { getCategoryAppearance, useRowAppearance } from '../../../components/categoryAppearance';
import { useFormatter, type Formatter } from '../../../state/FormatterProvider';
import { Box } from '../../../ui/Box';
import { CheckboxMark } from '../../../ui/CheckboxMark';
import { Icon } from '../../../ui/Icon';
import { RowContent } from '../../../ui/RowContent';
import { Tag, type TagProps } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/useTheme';
import { Touchable } from '../../../ui/Touchable';
import { describeMatchEffect } from './describeMatchEffect';
import type { RowProps } from './RowProps';

const MARK_LAYOUT = { width: 58, alignItems: 'center', justifyContent: 'center' } as const;
const CHOOSE_CATEGORY_TAG: TagProps = { label: 'Category', icon: Plus, tone: 'slate' };

function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

/** A matched row leads with the user's words and a suggested one with the file's. detail gives the other side. */
function describeRow(
  { row, action, category }: RowProps,
  { formatDate, formatMoney }: Formatter,
): { title: string; detail: string; isPair: boolean } {
  const { source, candidate } = row;
  const dateText = preventLineBreaks(formatDate(source.date));
  if (candidate && row.group === 'suggested') {
    const difference =
      candidate.signedAmountMinor === source.amountMinor
        ? formatDate(candidate.date)
        : formatMoney(candidate.amountMinor);
    return {
      title: row.payeeName,
      detail: `Yours: ${candidate.payeeName} · ${preventLineBreaks(difference)}`,
      isPair: true,
    };
  }
  if (candidate && action !== 'add') {
    return {
      title: candidate.payeeName || row.payeeName,
      detail: `${source.payeeName} · ${dateText}`,
      isPair: true,
    };
  }
  const isRefund = source.amountMinor > 0 && category?.kind === 'expense';
  return { title: row.payeeName, detail: isRefund ? `${dateText} · Refund` : dateText, isPair: false };
}

/** Returns what will happen to the row, where the heading of its group does not say so. */
function describeOutcome({ row, action }: RowProps): string | null {
  if (row.group === 'new') return null;
  if (action === 'add') return 'Will be added as new';
  if (row.group !== 'suggested') return null;
  return action === 'match' ? describeMatchEffect(row) : 'Will be left out';
}

function RowMark({ row, action, onChange, title }: RowProps & { title: string }): ReactNode {
  if (row.group === 'present') {
    return (
      <Box {...MARK_LAYOUT}>
        <Icon icon={action === 'add' ? Plus : CheckCheck} color="textSecondary" />
      </Box>
    );
  }
  const isSuggestion = row.group === 'suggested';
  const isChecked = isSuggestion ? action === 'match' : action !== 'skip';
  const checkedAction = row.group === 'new' ? 'add' : 'match';
  const uncheckedAction = isSuggestion ? 'add' : 'skip';
  return (
    <Touchable
      role="checkbox"
      aria-label={`${isSuggestion ? 'Match' : 'Include'} ${title}`}
      aria-checked={isChecked}
      onPress={() => onChange({ action: isChecked ? uncheckedAction : checkedAction })}
      {...MARK_LAYOUT}
    >
      <CheckboxMark isChecked={isChecked} />
    </Touchable>
  );
}

export function ReviewRow({ onOpen, ...props }: RowProps & { onOpen: () => void }): ReactNode {
  const { row, category } = props;
  const { kind, splits, amountMinor } = row.source;
  const formatter = useFormatter();
  const { isLargeText } = useTheme();
  const { title, detail, isPair } = describeRow(props, formatter);
  const outcome = describeOutcome(props);
  const isCategorizable = kind !== 'transfer' && splits.length === 0;
  const fixedTag = useRowAppearance({ kind: kind ?? 'expense', categoryId: null, splitCount: splits.length });
  const categoryTag = category ? getCategoryAppearance(category) : CHOOSE_CATEGORY_TAG;
  const tag = row.group === 'new' && (isCategorizable ? categoryTag : fixedTag);

  const subtitle = (
    <>
      <Box
        flexDirection="row"
        flexWrap={tag ? 'wrap' : 'nowrap'}
        alignItems="center"
        rowGap="xxs"
        columnGap={tag ? 's' : 'xs'}
      >
        {isPair && <Icon icon={Link} color="textSecondary" size={13} />}
        <Text variant="detail" color="textSecondary" numberOfLines={isLargeText ? undefined : 2}>
          {detail}
        </Text>
        {tag && <Tag {...tag} />}
      </Box>
      {outcome !== null && (
        <Text variant="detailStrong" color="accent">
          {outcome}
        </Text>
      )}
    </>
  );
  return (
    <Box flexDirection="row">
      <RowMark {...props} title={title} />
      <Touchable
        role="button"
        aria-label={[title, formatter.formatSignedMoney(amountMinor), detail, tag && tag.label, outcome]
          .filter(Boolean)
          .join(', ')}
        disabled={row.group === 'new' && !isCategorizable}
        onPress={onOpen}
        flex={1}
        paddingVertical="m"
        paddingEnd="l"
      >
        <RowContent
          title={title}
          titleLineCount={1}
          subtitle={subtitle}
          trailing={<AmountText amountMinor={amountMinor} />}
        />
      </Touchable>
    </Box>
  );
}
