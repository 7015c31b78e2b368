import Calendar from 'lucide-react-native/icons/calendar';
import Hash from 'lucide-react-native/icons/hash';
import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { DateSheet } from '../../components/DateSheet';
import { getTransactionTitle } from '../../components/describeTransaction';
import { useHideKeypad } from '../../components/transaction-fields/TemplateFormLayout';
import { CHECK_NUMBER_PATTERN } from '../../domain/transaction';
import { findDuplicateCheck, getNextCheckNumber } from '../../ledger/transactions/checkNumbers';
import { useFormatter } from '../../state/FormatterProvider';
import { useAccount } from '../../state/useAccounts';
import { useLedgerQuery } from '../../state/useLedgerQuery';
import { Box } from '../../ui/Box';
import { Chip } from '../../ui/Chip';
import { FieldMessage } from '../../ui/FieldMessage';
import { Icon } from '../../ui/Icon';
import { Input } from '../../ui/Input';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/useTheme';
import { Touchable } from '../../ui/Touchable';
import { useDisclosure } from '../../ui/useDisclosure';
import type { TransactionFormValues } from './transactionFormSchema';

/** Below this width the check number wraps to its own line. */
const MIN_CHECK_FIELD_WIDTH = 192;

export function DateAndCheckRow(): ReactNode {
  return (
    <Box paddingStart="l">
      <Box flexDirection="row" flexWrap="wrap" columnGap="m" overflow="hidden">
        <DateField />
        <CheckNumberField />
      </Box>
      <OpeningDateWarning />
      <CheckNumberMessage />
    </Box>
  );
}

function DateField(): ReactNode {
  const { field } = useController<TransactionFormValues, 'date'>({ name: 'date' });
  const dateText = useFormatter().formatRelativeDate(field.value);
  const sheet = useDisclosure();
  return (
    <>
      <Touchable
        role="button"
        aria-label={`Date, ${dateText}`}
        onPress={sheet.open}
        flexGrow={3}
        flexDirection="row"
        alignItems="center"
        gap="m"
        minHeight={50}
        paddingVertical="m"
      >
        <Icon icon={Calendar} color="textSecondary" />
        <Text>{dateText}</Text>
      </Touchable>
      {sheet.isOpen && <DateSheet title="Date" value={field.value} onChange={field.onChange} onClose={sheet.close} />}
    </>
  );
}

function CheckNumberField(): ReactNode {
  const { isLargeText } = useTheme();
  const { control } = useFormContext<TransactionFormValues>();
  const { field } = useController({ control, name: 'checkNumber' });
  const [accountId, direction] = useWatch({ control, name: ['accountId', 'direction'] });
  const { data: nextNumber = null } = useLedgerQuery(['nextCheckNumber', accountId], (database) =>
    getNextCheckNumber(database, accountId),
  );
  const hideKeypad = useHideKeypad();
  return (
    <Box
      flexGrow={1}
      flexBasis={isLargeText ? '100%' : MIN_CHECK_FIELD_WIDTH}
      flexDirection="row"
      alignItems="center"
      gap="m"
      minHeight={50}
      paddingVertical={isLargeText ? 's' : 'none'}
      paddingEnd="m"
    >
      <FieldDividers />
      <Icon icon={Hash} color="textSecondary" />
      <Input
        aria-label="Check number"
        placeholder="Check"
        inputMode="numeric"
        value={field.value}
        onChangeText={field.onChange}
        onFocus={hideKeypad}
      />
      {field.value === '' && direction === 'outflow' && nextNumber !== null && (
        <Chip label={`Use ${nextNumber}`} isHighlighted onPress={() => field.onChange(nextNumber)} />
      )}
    </Box>
  );
}

/** A line before the field and a line above it. The row clips the first if the field wraps, and the second if not. */
function FieldDividers(): ReactNode {
  const { spacing } = useTheme();
  return (
    <>
      <Box
        position="absolute"
        top={spacing.m}
        bottom={spacing.m}
        left={-spacing.s}
        width={1}
        backgroundColor="separator"
      />
      <Box position="absolute" top={-1} left={spacing.xxl} right={0} height={1} backgroundColor="separator" />
    </>
  );
}

function OpeningDateWarning(): ReactNode {
  const { formatDate } = useFormatter();
  const { control } = useFormContext<TransactionFormValues>();
  const [accountId, date] = useWatch({ control, name: ['accountId', 'date'] });
  const account = useAccount(accountId);
  if (account === undefined || date >= account.openingDate) return null;
  return (
    <Box paddingStart="xxl" paddingEnd="m" paddingBottom="m">
      <FieldMessage
        color="warning"
        message={`This is before the opening date, ${formatDate(account.openingDate)}. The opening balance may already include it.`}
      />
    </Box>
  );
}

function CheckNumberMessage(): ReactNode {
  const { formatDate } = useFormatter();
  const { control } = useFormContext<TransactionFormValues>();
  const { field, fieldState } = useController({ control, name: 'checkNumber' });
  const [transactionId, accountId] = useWatch({ control, name: ['id', 'accountId'] });
  const check = { transactionId, accountId, checkNumber: field.value.trim() };
  const { data: duplicate } = useLedgerQuery(
    ['duplicateCheck', check],
    (database) => findDuplicateCheck(database, check),
    { isEnabled: CHECK_NUMBER_PATTERN.test(check.checkNumber) },
  );
  const warning = duplicate && `Number already used: ${getTransactionTitle(duplicate)}, ${formatDate(duplicate.date)}.`;
  const message = fieldState.error?.message ?? warning;
  if (!message) return null;
  return (
    <Box paddingStart="xxl" paddingEnd="m" paddingBottom="m">
      <FieldMessage color={fieldState.invalid ? 'expense' : 'warning'} message={message} />
    </Box>
  );
}
