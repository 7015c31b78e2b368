import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Landmark from 'lucide-react-native/icons/landmark';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Wallet from 'lucide-react-native/icons/wallet';
import type { AccountType } from '../domain/account';
import type { TagProps } from '../ui/Tag';

export const ACCOUNT_APPEARANCES: Record<AccountType, TagProps & { groupLabel: string }> = {
  checking: { label: 'Checking', groupLabel: 'Checking', icon: Landmark, tone: 'green' },
  savings: { label: 'Savings', groupLabel: 'Savings', icon: PiggyBank, tone: 'blue' },
  credit_card: { label: 'Credit card', groupLabel: 'Credit cards', icon: CreditCard, tone: 'violet' },
  loan: { label: 'Loan', groupLabel: 'Loans', icon: HandCoins, tone: 'amber' },
  cash: { label: 'Cash', groupLabel: 'Cash', icon: Banknote, tone: 'teal' },
  other: { label: 'Other', groupLabel: 'Other', icon: Wallet, tone: 'slate' },
};
