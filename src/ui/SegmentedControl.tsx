import type { ReactNode } from 'react';
import { Box } from './Box';
import { Text } from './Text';
import { MIN_TOUCH_SIZE } from './theme/createTheme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <Box
      role="radiogroup"
      aria-label={accessibilityLabel}
      flexDirection="row"
      paddingHorizontal="xs"
      borderRadius="pill"
      backgroundColor="fill"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            flexGrow={1}
            flexShrink={1}
            minHeight={MIN_TOUCH_SIZE}
            paddingVertical="xs"
          >
            <Box
              flexGrow={1}
              alignItems="center"
              justifyContent="center"
              padding="xxs"
              borderRadius="pill"
              backgroundColor={isSelected ? 'surface' : 'transparent'}
            >
              <Text variant="label" color={isSelected ? 'text' : 'textSecondary'} numberOfLines={1}>
                {option.label}
              </Text>
            </Box>
          </Touchable>
        );
      })}
    </Box>
  );
}
