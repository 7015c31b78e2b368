import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { BalanceField } from '../../components/BalanceField';
import { DateRow } from '../../components/DateRow';
import { useFormExit } from '../../components/useFormExit';
import type { Account, AccountInput } from '../../domain/account';
import { saveAccount } from '../../ledger/accounts/accountCommands';
import type { AccountUsage } from '../../ledger/accounts/accountQueries';
import { useFormatter } from '../../state/FormatterProvider';
import { useToday } from '../../state/TodayProvider';
import { useLedgerMutation } from '../../state/useLedgerMutation';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Footer } from '../../ui/Footer';
import { useDialogs } from '../../ui/overlays/DialogProvider';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { TextField } from '../../ui/TextField';
import { createAccountFormSchema, getAccountFormValues } from './accountFormSchema';
import { AccountTypePicker } from './AccountTypePicker';
import { DeleteAccountButton } from './DeleteAccountButton';

const NEW_BALANCE_HINT = 'Use your bank’s figure for the opening date.';
const STORED_BALANCE_HINT = 'As of the opening date, before any transactions.';

const OPENING_BALANCE_CONFIRMATION = {
  title: 'Change the opening balance?',
  message:
    'You have reconciled this account. Every balance in it will shift, so it may no longer agree with your statements.',
  confirmLabel: 'Change it',
  isDestructive: true,
};

interface AccountFormProps {
  accountId: string;
  accounts: readonly Account[];
  usage: AccountUsage;
}

export function AccountForm({ accountId, accounts, usage }: AccountFormProps): ReactNode {
  const account = accounts.find(({ id }) => id === accountId);
  const formatter = useFormatter();
  const { requestConfirmation } = useDialogs();
  const { control, handleSubmit, setFocus, formState } = useForm({
    defaultValues: getAccountFormValues(account, useToday(), formatter),
    resolver: zodResolver(createAccountFormSchema(accountId, accounts, formatter)),
  });
  const {
    field: { ref: nameRef, ...name },
  } = useController({ control, name: 'name' });
  const { field: type } = useController({ control, name: 'type' });
  const { field: openingBalance } = useController({ control, name: 'openingBalance' });
  const { field: openingDate } = useController({ control, name: 'openingDate' });
  const exitForm = useFormExit(formState.isDirty);
  const saving = useLedgerMutation(saveAccount, { onSuccess: () => exitForm() });

  async function submitAccount(input: AccountInput): Promise<void> {
    const needsConfirmation = usage.isReconciled && input.openingBalanceMinor !== account?.openingBalanceMinor;
    if (!needsConfirmation || (await requestConfirmation(OPENING_BALANCE_CONFIRMATION))) saving.mutate(input);
  }

  return (
    <Screen>
      <ScreenHeader title={account ? 'Edit account' : 'New account'} exitKind="close" />
      <ScrollContent>
        <TextField
          ref={nameRef}
          label="Name"
          placeholder="Such as Checking"
          autoCapitalize="words"
          autoFocus={account === undefined}
          returnKeyType="next"
          submitBehavior="submit"
          value={name.value}
          onChangeText={name.onChange}
          onSubmitEditing={() => setFocus('openingBalance')}
          errorMessage={formState.errors.name?.message}
        />
        <AccountTypePicker value={type.value} onChange={type.onChange} />
        <BalanceField
          inputRef={openingBalance.ref}
          assetLabel="Opening balance"
          accountType={type.value}
          hint={account ? STORED_BALANCE_HINT : NEW_BALANCE_HINT}
          value={openingBalance.value}
          onChange={openingBalance.onChange}
          errorMessage={formState.errors.openingBalance?.message}
        />
        <Card>
          <DateRow label="Opening date" value={openingDate.value} onChange={openingDate.onChange} />
        </Card>
        {account && (
          <DeleteAccountButton account={account} usage={usage} onDeleted={() => exitForm(StackActions.popToTop())} />
        )}
      </ScrollContent>
      <Footer>
        <Button label="Save" isBusy={saving.isPending} onPress={() => void handleSubmit(submitAccount)()} />
      </Footer>
    </Screen>
  );
}
