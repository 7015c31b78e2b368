import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { Box } from './Box';
import { Icon } from './Icon';
import { Input, type InputProps } from './Input';
import { MIN_TOUCH_SIZE } from './theme/createTheme';
import { useTheme } from './theme/useTheme';
import { Touchable } from './Touchable';

interface SearchFieldProps extends Omit<InputProps, 'aria-label'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactNode {
  const { isLargeText } = useTheme();
  return (
    <Box
      flexDirection="row"
      alignItems="center"
      gap="s"
      paddingStart="m"
      paddingVertical={isLargeText ? 'xs' : 'none'}
      borderRadius="control"
      backgroundColor="fill"
    >
      <Icon icon={Search} color="textSecondary" size={18} />
      <Input
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <Touchable
          role="button"
          aria-label="Clear text"
          onPress={() => inputProps.onChangeText('')}
          width={MIN_TOUCH_SIZE}
          height={MIN_TOUCH_SIZE}
          alignItems="center"
          justifyContent="center"
        >
          <Icon icon={CircleX} color="textSecondary" size={18} />
        </Touchable>
      )}
    </Box>
  );
}
