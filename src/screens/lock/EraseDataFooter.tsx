import type { ReactNode } from 'react';
import type { DataErasure } from '../../state/useDataErasure';
import { Button } from '../../ui/Button';
import { FieldMessage } from '../../ui/FieldMessage';
import { Footer } from '../../ui/Footer';
import { useDialogs } from '../../ui/overlays/DialogProvider';

export function EraseDataFooter({ erasure }: { erasure: DataErasure }): ReactNode {
  const { requestConfirmation } = useDialogs();

  async function confirmErasure(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Erase all data?',
      message:
        'The PIN and all records on this phone are erased for good. Backups in Drive or saved as files are kept.',
      requiredText: 'erase',
      confirmLabel: 'Erase everything',
      isDestructive: true,
    });
    if (isConfirmed) erasure.eraseAllData();
  }

  return (
    <Footer>
      {erasure.hasFailed ? (
        <FieldMessage message="Couldn’t erase everything. Try again." textAlign="center" />
      ) : (
        <FieldMessage message="Forgot your PIN?" color="textSecondary" textAlign="center" />
      )}
      <Button label="Erase all data" variant="destructive" onPress={() => void confirmErasure()} />
    </Footer>
  );
}
