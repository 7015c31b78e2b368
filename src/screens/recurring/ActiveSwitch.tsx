import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Box } from '../../ui/Box';
import { Icon } from '../../ui/Icon';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import type { RuleFormValues } from './ruleFormSchema';

export function ActiveSwitch(): ReactNode {
  const { field } = useController<RuleFormValues, 'isActive'>({ name: 'isActive' });
  return (
    <SwitchRow
      title="Active"
      titleColor="textSecondary"
      leading={<Icon icon={CirclePlay} color="textSecondary" />}
      isOn={field.value}
      onChange={field.onChange}
    />
  );
}

function getFootnote(isActive: boolean, isNew: boolean): string {
  if (!isActive) return 'Nothing is added while this is paused. When you resume, it continues from that day.';
  return isNew
    ? 'Each one is added to your register on its date.'
    : 'Changes don’t affect what’s already in your register.';
}

export function ActiveFootnote({ isNew }: { isNew: boolean }): ReactNode {
  const isActive = useWatch<RuleFormValues, 'isActive'>({ name: 'isActive' });
  return (
    <Box paddingHorizontal="xs">
      <Text variant="detail" color="textSecondary">
        {getFootnote(isActive, isNew)}
      </Text>
    </Box>
  );
}
