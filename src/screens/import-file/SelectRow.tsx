import type { ReactNode } from 'react';
import { Box } from '../../ui/Box';
import { ListRow } from '../../ui/ListRow';
import { OptionSheet, type SheetOption } from '../../ui/overlays/OptionSheet';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/useTheme';
import { useDisclosure } from '../../ui/useDisclosure';

/** Leaves room for the title on the narrowest phone. */
const MAX_VALUE_WIDTH = 130;

interface SelectRowProps<Value> {
  title: string;
  subtitle?: string;
  options: readonly SheetOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the chosen option and opens a sheet of the others. A null value is shown dimmed. */
export function SelectRow<Value extends string | number | null>({
  subtitle,
  ...sheetProps
}: SelectRowProps<Value>): ReactNode {
  const { title, options, value } = sheetProps;
  const { isLargeText } = useTheme();
  const sheet = useDisclosure();
  const valueTitle = options.find((option) => option.value === value)?.title ?? '';
  return (
    <>
      <ListRow
        title={title}
        subtitle={
          subtitle && (
            <Text variant="detail" color="textSecondary" numberOfLines={1}>
              {subtitle}
            </Text>
          )
        }
        accessibilityLabel={`${title}, ${valueTitle}`}
        trailing={
          <Box maxWidth={isLargeText ? undefined : MAX_VALUE_WIDTH}>
            <Text color={value === null ? 'textSecondary' : 'accent'} textAlign="right" numberOfLines={2}>
              {valueTitle}
            </Text>
          </Box>
        }
        hasChevron
        onPress={sheet.open}
      />
      {sheet.isOpen && <OptionSheet {...sheetProps} onClose={sheet.close} />}
    </>
  );
}
