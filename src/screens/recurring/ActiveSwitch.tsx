import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Box } from '../../ui/Box';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import type { RuleFormValues } from './ruleFormSchema';

function getFootnote(isActive: boolean, isNew: boolean): string {
  if (!isActive) return 'Nothing is added while this is paused. When you resume, it continues from that day.';
  return isNew
    ? 'Each one is added to your register on its date, as not cleared.'
    : 'Changes apply from today. Transactions already in your register stay as they are.';
}

export function ActiveSwitch({ isNew }: { isNew: boolean }): ReactNode {
  const { field } = useController<RuleFormValues, 'isActive'>({ name: 'isActive' });
  return (
    <Box gap="s">
      <Card>
        <SwitchRow
          title="Active"
          titleColor="textSecondary"
          leading={<Icon icon={CirclePlay} color="textSecondary" />}
          isOn={field.value}
          onChange={field.onChange}
        />
      </Card>
      <Box paddingHorizontal="xs">
        <Text variant="detail" color="textSecondary">
          {getFootnote(field.value, isNew)}
        </Text>
      </Box>
    </Box>
  );
}
