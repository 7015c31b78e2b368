import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { AmountText } from '../../components/AmountText';
import { FREQUENCY_LABELS, useRuleAppearance, useRuleTitle } from '../../components/describeRule';
import { useHasRowIcon } from '../../components/useHasRowIcon';
import { getNextPostingDate, getRuleEffectMinor, getRuleStatus, type RecurringRule } from '../../domain/recurringRule';
import { useFormatter } from '../../state/FormatterProvider';
import { useAccount } from '../../state/useAccounts';
import { Box } from '../../ui/Box';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { RowContent } from '../../ui/RowContent';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../ui/theme/createTheme';
import { Touchable } from '../../ui/Touchable';

interface RuleRowProps {
  rule: RecurringRule;
  /** Null for all accounts. The row then names the account of rule. */
  accountId: string | null;
  onOpenMenu: () => void;
}

export function RuleRow({ rule, accountId, onOpenMenu }: RuleRowProps): ReactNode {
  const navigation = useNavigation();
  const { formatRelativeDate, formatSignedMoney } = useFormatter();
  const title = useRuleTitle(rule, accountId ?? rule.accountId);
  const appearance = useRuleAppearance(rule);
  const accountName = useAccount(accountId === null ? rule.accountId : null)?.name;
  const hasIcon = useHasRowIcon();
  const effectMinor = getRuleEffectMinor(rule, accountId ?? rule.accountId);
  const details = [FREQUENCY_LABELS[rule.frequency], accountName].filter((text) => text !== undefined);
  const nextDateText = formatRelativeDate(getNextPostingDate(rule));
  const statusText = rule.isActive ? `next ${nextDateText}` : getRuleStatus(rule);
  return (
    <Box flexDirection="row">
      <Touchable
        role="button"
        aria-label={[title, formatSignedMoney(effectMinor), ...details, statusText].join(', ')}
        onPress={() => navigation.navigate('RecurringForm', { ruleId: rule.id })}
        onLongPress={onOpenMenu}
        flex={1}
        paddingStart="l"
        paddingVertical="m"
      >
        <RowContent
          title={title}
          titleColor={rule.isActive ? 'text' : 'textSecondary'}
          subtitle={details.join('\n')}
          subtitleLineCount={2}
          leading={
            hasIcon && <IconTile icon={appearance.icon} tone={rule.isActive ? appearance.tone : 'slate'} size="small" />
          }
          trailing={
            rule.isActive ? (
              <>
                <AmountText amountMinor={effectMinor} />
                <Text variant="detail" color="textSecondary">
                  {nextDateText}
                </Text>
              </>
            ) : (
              <AmountText amountMinor={effectMinor} color="textSecondary" />
            )
          }
        />
      </Touchable>
      <Touchable
        role="button"
        aria-label={`Options for ${title}`}
        onPress={onOpenMenu}
        width={MIN_TOUCH_SIZE}
        alignItems="center"
        justifyContent="center"
      >
        <Icon icon={EllipsisVertical} color="textSecondary" />
      </Touchable>
    </Box>
  );
}
