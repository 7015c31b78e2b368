import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import type { BalanceCheck } from '../../import/preview/summarizeImport';
import { useFormatter } from '../../state/FormatterProvider';
import { Notice } from '../../ui/Notice';

interface BalanceNoticeProps {
  check: BalanceCheck;
  isAccountNamed: boolean;
  isCommitted?: boolean;
  onReconcile?: () => void;
}

/** Says whether the cleared balance agrees with the closing balance of the file. */
export function BalanceNotice({ check, isAccountNamed, isCommitted, onReconcile }: BalanceNoticeProps): ReactNode {
  const { formatMoney, formatDate } = useFormatter();
  const { account, statement, clearedBalanceMinor, differenceMinor } = check;
  const prefix = isAccountNamed ? `${account.name} · ` : '';
  const clearedText = `Cleared balance ${isCommitted ? 'is' : 'will be'} ${formatMoney(clearedBalanceMinor)}`;
  const bankText = `Bank shows ${formatMoney(statement.statementBalanceMinor)} on ${formatDate(statement.statementDate)}`;
  // Both results have the same lines, so the rows below do not move when a change to one of them alters the result.
  const sharedProps = {
    message: `${clearedText}\n${bankText}`,
    action: onReconcile && { label: 'Reconcile', onPress: onReconcile },
  };
  if (differenceMinor === 0) {
    return <Notice {...sharedProps} icon={BadgeCheck} tone="accent" title={`${prefix}Agrees with your bank`} />;
  }
  return (
    <Notice
      {...sharedProps}
      icon={Scale}
      tone="warning"
      title={`${prefix}Differs by ${formatMoney(differenceMinor)}`}
    />
  );
}
