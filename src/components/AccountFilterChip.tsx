import type { ReactNode } from 'react';
import { useAccount } from '../state/useAccounts';
import { Chip } from '../ui/Chip';
import { useDisclosure } from '../ui/useDisclosure';
import { AccountFilterSheet } from './AccountSheet';

interface AccountFilterChipProps {
  /** Null selects all accounts. */
  value: string | null;
  onChange: (accountId: string | null) => void;
}

export function AccountFilterChip({ value, onChange }: AccountFilterChipProps): ReactNode {
  const label = useAccount(value)?.name ?? 'All accounts';
  const sheet = useDisclosure();
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`Account, ${label}`}
        hasMenu
        isHighlighted={value !== null}
        onPress={sheet.open}
      />
      {sheet.isOpen && <AccountFilterSheet value={value} onChange={onChange} onClose={sheet.close} />}
    </>
  );
}
