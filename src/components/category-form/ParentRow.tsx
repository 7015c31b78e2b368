import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';
import type { Category } from '../../domain/category';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { OptionSheet } from '../../ui/overlays/OptionSheet';
import { PickerRow } from '../../ui/PickerRow';
import { useDisclosure } from '../../ui/useDisclosure';
import { getCategoryAppearance } from '../categoryAppearance';

const LABEL = 'Subcategory of';
const NO_PARENT_OPTION = {
  value: null,
  title: 'None',
  subtitle: 'Make it a main category',
  leading: <IconTile icon={Tags} tone="slate" />,
};

interface ParentRowProps {
  parents: readonly Category[];
  value: string | null;
  onChange: (parentId: string | null) => void;
}

export function ParentRow({ parents, value, onChange }: ParentRowProps): ReactNode {
  const sheet = useDisclosure();
  const parentOptions = parents.map((parent) => ({
    value: parent.id,
    title: parent.name,
    leading: <IconTile {...getCategoryAppearance(parent)} />,
  }));
  const selectedOption = parentOptions.find((option) => option.value === value) ?? NO_PARENT_OPTION;

  return (
    <Card>
      <PickerRow icon={CornerDownRight} label={LABEL} value={selectedOption.title} onPress={sheet.open} />
      {sheet.isOpen && (
        <OptionSheet
          title={LABEL}
          options={[NO_PARENT_OPTION, ...parentOptions]}
          value={value}
          onChange={onChange}
          onClose={sheet.close}
        />
      )}
    </Card>
  );
}
