import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { createCsvExport } from '../../export/createCsvExport';
import type { ExportFilter } from '../../export/exportRows';
import { useServices } from '../../state/ServicesContext';
import { useLedger } from '../../state/SessionContext';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/overlays/DialogProvider';

interface ShareCsvButtonProps {
  filter: ExportFilter;
  fileName: string;
  isDisabled: boolean;
}

export function ShareCsvButton({ filter, fileName, isDisabled }: ShareCsvButtonProps): ReactNode {
  const { database } = useLedger();
  const { fileSharing } = useServices();
  const { showAlert } = useDialogs();
  const sharing = useMutation({
    mutationFn: async () =>
      fileSharing.shareFile({ name: fileName, format: 'csv', text: await createCsvExport(database, filter) }),
    onError: () =>
      showAlert({
        title: 'Couldn’t export',
        message: 'Your records are as they were. Check that this phone has free storage, then try again.',
      }),
  });
  return (
    <Button
      label="Share CSV file"
      icon={Share}
      isDisabled={isDisabled}
      isBusy={sharing.isPending}
      onPress={sharing.mutate}
    />
  );
}
