import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { OptionSheet, type SheetOption } from '../../ui/overlays/OptionSheet';
import { Section } from '../../ui/Section';
import { useDisclosure } from '../../ui/useDisclosure';

interface DestinationSectionProps {
  /** The account's name in the file. */
  title: string;
  countText: string;
  options: readonly SheetOption<string | null>[];
  value: string | null;
  onChange: (value: string | null) => void;
}

/** Shows where one account of a file goes, and opens a sheet to change it. */
export function DestinationSection({ title, countText, ...sheetProps }: DestinationSectionProps): ReactNode {
  const { options, value } = sheetProps;
  const sheet = useDisclosure();
  const chosenOption = options.find((option) => option.value === value);
  return (
    <Section title={`From “${title}”`} value={countText}>
      <Card>
        <ListRow
          title={chosenOption?.title ?? ''}
          subtitle={chosenOption?.subtitle}
          leading={chosenOption?.leading}
          hasChevron
          onPress={sheet.open}
        />
      </Card>
      {sheet.isOpen && <OptionSheet {...sheetProps} title={`Import “${title}” into…`} onClose={sheet.close} />}
    </Section>
  );
}
