import type { ReactNode } from 'react';
import { isLiability, type AccountType } from '../domain/account';
import type { BalanceEntry } from '../domain/balanceEntry';
import { useFormatter } from '../state/FormatterProvider';
import { Box } from '../ui/Box';
import { Card } from '../ui/Card';
import type { InputProps } from '../ui/Input';
import { SwitchRow } from '../ui/SwitchRow';
import { TextField } from '../ui/TextField';

const MINUS_SIGN_PATTERN = /^\s*[-−]/;

interface BalanceFieldProps {
  /** A card or loan is labeled "Amount owed" instead. */
  assetLabel: string;
  accountType: AccountType;
  value: BalanceEntry;
  onChange: (value: BalanceEntry) => void;
  hint?: string;
  errorMessage?: string;
  inputRef?: InputProps['ref'];
}

/** Takes a balance as a statement prints it. The sign is a switch, because the decimal keyboard has no minus key. */
export function BalanceField({
  assetLabel,
  accountType,
  value,
  onChange,
  hint,
  errorMessage,
  inputRef,
}: BalanceFieldProps): ReactNode {
  const { symbolPrefix, symbolSuffix, formatAmountInput } = useFormatter();
  const isOwed = isLiability(accountType);

  function changeText(text: string): void {
    onChange({
      text: text.replace(MINUS_SIGN_PATTERN, ''),
      isNegative: value.isNegative || MINUS_SIGN_PATTERN.test(text),
    });
  }

  return (
    <Box gap="m">
      <TextField
        ref={inputRef}
        label={isOwed ? 'Amount owed' : assetLabel}
        prefix={(value.isNegative ? '−' : '') + (symbolPrefix + symbolSuffix).trim()}
        placeholder={formatAmountInput(0)}
        inputMode="decimal"
        selectTextOnFocus
        value={value.text}
        onChangeText={changeText}
        hint={hint}
        errorMessage={errorMessage}
      />
      <Card>
        <SwitchRow
          title={isOwed ? 'This is a credit balance' : 'This account is overdrawn'}
          isOn={value.isNegative}
          onChange={(isNegative) => onChange({ ...value, isNegative })}
        />
      </Card>
    </Box>
  );
}
