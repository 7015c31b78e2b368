import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { MAX_MEMO_LENGTH } from '../../domain/transaction';
import { Box } from '../../ui/Box';
import { Icon } from '../../ui/Icon';
import { Input } from '../../ui/Input';
import { useTheme } from '../../ui/theme/useTheme';
import { useHideKeypad } from './TemplateFormLayout';
import { useTemplateForm } from './useTemplateForm';

export function MemoRow(): ReactNode {
  const { isLargeText } = useTheme();
  const { control } = useTemplateForm();
  const { field } = useController({ control, name: 'memo' });
  const hideKeypad = useHideKeypad();
  return (
    <Box
      flexDirection="row"
      alignItems="center"
      gap="m"
      minHeight={50}
      paddingHorizontal="l"
      paddingVertical={isLargeText ? 'm' : 'none'}
    >
      <Icon icon={TextAlignStart} color="textSecondary" />
      <Input
        aria-label="Memo"
        placeholder="Memo"
        returnKeyType="done"
        maxLength={MAX_MEMO_LENGTH}
        value={field.value}
        onChangeText={field.onChange}
        onFocus={hideKeypad}
      />
    </Box>
  );
}
