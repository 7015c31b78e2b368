import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useAccount } from '../../state/useAccounts';
import { PickerRow } from '../../ui/PickerRow';
import { useDisclosure } from '../../ui/useDisclosure';
import { PayeeSheet } from './PayeeSheet';
import { getNewPayeeChanges } from './templateFormValues';
import { useTemplateForm } from './useTemplateForm';

export function PayeeRow(): ReactNode {
  const { control, getValues, changeValues, pickPayee } = useTemplateForm();
  const { field, fieldState } = useController({ control, name: 'payeeName' });
  const [kind, peerAccountId] = useWatch({ control, name: ['kind', 'peerAccountId'] });
  const defaultName = useAccount(kind === 'transfer' ? peerAccountId : null)?.name ?? '';
  const sheet = useDisclosure();
  return (
    <>
      <PickerRow
        icon={Store}
        label={kind === 'transfer' && field.value === '' && defaultName === '' ? 'Payee (optional)' : 'Payee'}
        value={field.value || defaultName}
        errorMessage={fieldState.error?.message}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <PayeeSheet
          initialName={field.value}
          onPickPayee={pickPayee}
          onEnterName={(payeeName) => changeValues(getNewPayeeChanges(getValues(), payeeName))}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
