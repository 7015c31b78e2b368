import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { OptionSheet } from '../../ui/overlays/OptionSheet';
import { PickerRow } from '../../ui/PickerRow';
import { useDisclosure } from '../../ui/useDisclosure';

interface ChoiceRowProps<Value> {
  icon: LucideIcon;
  label: string;
  sheetTitle: string;
  choices: readonly Value[];
  getLabel: (value: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

/** A form row that opens a short list of choices. */
export function ChoiceRow<Value extends string>({
  icon,
  label,
  sheetTitle,
  choices,
  getLabel,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <PickerRow icon={icon} label={label} value={getLabel(value)} onPress={sheet.open} />
      {sheet.isOpen && (
        <OptionSheet
          title={sheetTitle}
          options={choices.map((choice) => ({ value: choice, title: getLabel(choice) }))}
          value={value}
          onChange={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
