import { zodResolver } from '@hookform/resolvers/zod';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useSheetExit } from '../../components/useSheetExit';
import type { Payee } from '../../domain/payee';
import { normalizeName } from '../../domain/text';
import { MAX_PAYEE_NAME_LENGTH } from '../../domain/transaction';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { SheetFrame, SheetPortal } from '../../ui/overlays/Sheet';
import { TextField } from '../../ui/TextField';
import { usePayeeActions } from './usePayeeActions';

const payeeFormSchema = z.object({ name: z.string().overwrite(normalizeName).min(1, 'Enter a name for this payee.') });

interface PayeeFormSheetProps {
  payee: Payee;
  onClose: () => void;
}

export function PayeeFormSheet(props: PayeeFormSheetProps): ReactNode {
  return (
    <SheetPortal>
      <PayeeForm {...props} />
    </SheetPortal>
  );
}

function PayeeForm({ payee, onClose }: PayeeFormSheetProps): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: payee.name },
    resolver: zodResolver(payeeFormSchema),
  });
  const { field: name } = useController({ control, name: 'name' });
  const exitSheet = useSheetExit(formState.isDirty, onClose);
  const { requestRename, requestRemoval, isRenaming } = usePayeeActions(payee, onClose);
  const submitForm = (): void => void handleSubmit((values) => requestRename(values.name))();

  return (
    <SheetFrame
      title="Edit payee"
      footer={<Button label="Save" isBusy={isRenaming} onPress={submitForm} />}
      onClose={exitSheet}
    >
      <TextField
        label="Name"
        hint="The name changes on all its transactions. To merge two payees, give one the other’s name."
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        maxLength={MAX_PAYEE_NAME_LENGTH}
        value={name.value}
        onChangeText={name.onChange}
        onSubmitEditing={submitForm}
        errorMessage={formState.errors.name?.message}
      />
      <Card>
        <ListRow
          title="Remove from suggestions"
          titleColor="expense"
          leading={<Icon icon={EyeOff} color="expense" />}
          onPress={requestRemoval}
        />
      </Card>
    </SheetFrame>
  );
}
