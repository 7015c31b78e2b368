import { useState, type ReactNode } from 'react';
import { Box } from './Box';
import { FieldMessage } from './FieldMessage';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

interface TextFieldProps extends Omit<InputProps, 'aria-label' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Shown before the text, such as a currency symbol. */
  prefix?: string;
  hint?: string;
  errorMessage?: string;
  /** Strengthens the border, for a field whose surroundings have its own color. */
  isOnSurface?: boolean;
}

export function TextField({
  label,
  prefix,
  hint,
  errorMessage,
  isOnSurface,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const unfocusedBorderColor = isOnSurface ? 'outline' : 'separator';
  const validBorderColor = isFocused ? 'accent' : unfocusedBorderColor;
  return (
    <Box gap="s">
      <Box aria-hidden paddingHorizontal="xs">
        <Text variant="detailStrong" color="textSecondary">
          {label}
        </Text>
      </Box>
      <Box
        flexDirection="row"
        alignItems="center"
        gap="xs"
        minHeight={52}
        paddingHorizontal="l"
        borderRadius="control"
        borderWidth={1.5}
        borderColor={errorMessage ? 'expense' : validBorderColor}
        backgroundColor="surface"
      >
        {prefix !== undefined && <Text color="textSecondary">{prefix}</Text>}
        <Input
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
      </Box>
      {(errorMessage ?? hint) !== undefined && (
        <Box paddingHorizontal="xs">
          <FieldMessage message={errorMessage} />
          {errorMessage === undefined && (
            <Text variant="detail" color="textSecondary">
              {hint}
            </Text>
          )}
        </Box>
      )}
    </Box>
  );
}
