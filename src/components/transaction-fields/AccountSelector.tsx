import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { preventSignBreak } from '../../domain/moneyFormatter';
import { useAccount } from '../../state/useAccounts';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../ui/theme/createTheme';
import { useTheme } from '../../ui/theme/useTheme';
import { Touchable } from '../../ui/Touchable';
import { useDisclosure } from '../../ui/useDisclosure';
import { AccountSheet } from '../AccountSheet';
import { useTemplateForm } from './useTemplateForm';

/** The line under the amount. detail follows the account name. */
export function AccountSelector({ detail }: { detail?: string }): ReactNode {
  const { control, changeValues } = useTemplateForm();
  const accountId = useWatch({ control, name: 'accountId' });
  const account = useAccount(accountId);
  const { isLargeText, spacing } = useTheme();
  const sheet = useDisclosure();
  const text = [account?.name, detail].filter(Boolean).join(isLargeText ? '\n' : ' · ');
  return (
    <>
      <Touchable
        role="button"
        aria-label={`Account, ${text}`}
        onPress={sheet.open}
        flexDirection="row"
        alignItems="center"
        justifyContent="center"
        gap="xs"
        minHeight={MIN_TOUCH_SIZE}
        paddingVertical="s"
        style={{ marginVertical: -spacing.xs }}
      >
        <Text variant="note" color="textSecondary" textAlign="center">
          {preventSignBreak(text)}
        </Text>
        <Icon icon={ChevronDown} color="textSecondary" size={16} />
      </Touchable>
      {sheet.isOpen && (
        <AccountSheet
          title="Account"
          value={accountId}
          onChange={(nextAccountId) => changeValues({ accountId: nextAccountId })}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
