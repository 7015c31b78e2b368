import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useFormatter } from '../../state/FormatterProvider';
import { Button } from '../../ui/Button';
import { PickerRow } from '../../ui/PickerRow';
import { useDisclosure } from '../../ui/useDisclosure';
import { DateSheet } from '../DateSheet';
import { useScheduleForm } from './useScheduleForm';

export function EndDateRow(): ReactNode {
  const { formatDate } = useFormatter();
  const { values, errors, changeValues } = useScheduleForm();
  const sheet = useDisclosure();

  function clearEndDate(): void {
    sheet.close();
    changeValues({ endDate: null });
  }

  return (
    <>
      <PickerRow
        icon={Flag}
        label="End date"
        value={values.endDate === null ? 'None' : formatDate(values.endDate)}
        errorMessage={errors.endDate?.message}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <DateSheet
          title="End date"
          value={values.endDate}
          onChange={(endDate) => changeValues({ endDate })}
          onClose={sheet.close}
          footer={<Button label="No end date" variant="plain" onPress={clearEndDate} />}
        />
      )}
    </>
  );
}
