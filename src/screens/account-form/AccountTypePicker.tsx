import type { ReactNode } from 'react';
import { ACCOUNT_APPEARANCES } from '../../components/accountAppearance';
import { ACCOUNT_TYPES, type AccountType } from '../../domain/account';
import { Box } from '../../ui/Box';
import { IconTile } from '../../ui/IconTile';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/useTheme';
import { Touchable } from '../../ui/Touchable';

interface AccountTypePickerProps {
  value: AccountType;
  onChange: (type: AccountType) => void;
}

export function AccountTypePicker({ value, onChange }: AccountTypePickerProps): ReactNode {
  const { isLargeText } = useTheme();
  return (
    <Section title="Type">
      <Box role="radiogroup" aria-label="Type" flexDirection="row" flexWrap="wrap" gap="s">
        {ACCOUNT_TYPES.map((type) => (
          <Touchable
            key={type}
            role="radio"
            aria-checked={type === value}
            onPress={() => onChange(type)}
            flexGrow={1}
            flexBasis={isLargeText ? '45%' : '30%'}
            alignItems="center"
            gap="xs"
            paddingVertical="s"
            borderRadius="control"
            borderWidth={2}
            borderColor={type === value ? 'accent' : 'surface'}
            backgroundColor="surface"
          >
            <IconTile {...ACCOUNT_APPEARANCES[type]} size="small" />
            <Text variant="label" color={type === value ? 'accent' : 'text'} textAlign="center">
              {ACCOUNT_APPEARANCES[type].label}
            </Text>
          </Touchable>
        ))}
      </Box>
    </Section>
  );
}
