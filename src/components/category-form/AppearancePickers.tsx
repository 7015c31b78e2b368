import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { CATEGORY_COLORS, CATEGORY_ICON_NAMES, type CategoryColor, type CategoryIconName } from '../../domain/category';
import { Box } from '../../ui/Box';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Section } from '../../ui/Section';
import { MIN_TOUCH_SIZE } from '../../ui/theme/createTheme';
import { useTheme } from '../../ui/theme/useTheme';
import { Touchable } from '../../ui/Touchable';
import { CATEGORY_ICONS } from '../categoryIcons';

const WIDE_COLUMN_COUNT = 8;

interface PickerProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function ColorPicker(props: PickerProps<CategoryColor>): ReactNode {
  return (
    <OptionGrid title="Color" options={CATEGORY_COLORS} narrowColumnCount={4} {...props}>
      {(color, isSelected) => (
        <Box
          width={30}
          height={30}
          alignItems="center"
          justifyContent="center"
          borderRadius="pill"
          backgroundColor={color}
        >
          {isSelected && <Icon icon={Check} color="surface" size={18} strokeWidth={3} />}
        </Box>
      )}
    </OptionGrid>
  );
}

export function IconPicker({ color, ...props }: PickerProps<CategoryIconName> & { color: CategoryColor }): ReactNode {
  return (
    <OptionGrid title="Icon" options={CATEGORY_ICON_NAMES} narrowColumnCount={6} {...props}>
      {(iconName, isSelected) => (
        <Box
          width={34}
          height={34}
          alignItems="center"
          justifyContent="center"
          borderRadius="tile"
          backgroundColor={isSelected ? color : 'transparent'}
          collapsable={false}
        >
          <Icon icon={CATEGORY_ICONS[iconName]} color={isSelected ? 'surface' : 'textSecondary'} />
        </Box>
      )}
    </OptionGrid>
  );
}

interface OptionGridProps<Value> extends PickerProps<Value> {
  title: string;
  options: readonly Value[];
  /** Applies where WIDE_COLUMN_COUNT would make a cell narrower than MIN_TOUCH_SIZE. */
  narrowColumnCount: number;
  children: (option: Value, isSelected: boolean) => ReactNode;
}

function OptionGrid<Value extends string>(props: OptionGridProps<Value>): ReactNode {
  const { title, options, narrowColumnCount, value, onChange, children: renderOption } = props;
  const { spacing } = useTheme();
  const gridWidth = useWindowDimensions().width - 2 * (spacing.l + spacing.xxs);
  const columnCount = gridWidth >= WIDE_COLUMN_COUNT * MIN_TOUCH_SIZE ? WIDE_COLUMN_COUNT : narrowColumnCount;
  const rows = [...Map.groupBy(options, (_, index) => Math.floor(index / columnCount))];

  return (
    <Section title={title}>
      <Card role="radiogroup" aria-label={title} paddingVertical="xs" paddingHorizontal="xxs">
        {rows.map(([rowIndex, rowOptions]) => (
          <Box key={rowIndex} flexDirection="row">
            {rowOptions.map((option) => (
              <Touchable
                key={option}
                role="radio"
                aria-label={option.replaceAll('-', ' ')}
                aria-checked={option === value}
                onPress={() => onChange(option)}
                flex={1}
                minHeight={MIN_TOUCH_SIZE}
                alignItems="center"
                justifyContent="center"
              >
                {renderOption(option, option === value)}
              </Touchable>
            ))}
          </Box>
        ))}
      </Card>
    </Section>
  );
}
