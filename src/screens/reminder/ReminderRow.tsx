import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../state/ServicesContext';
import { Box } from '../../ui/Box';
import { IconTile } from '../../ui/IconTile';
import { Notice } from '../../ui/Notice';
import { SwitchRow } from '../../ui/SwitchRow';
import { useTheme } from '../../ui/theme/useTheme';
import { ReminderTimeChip } from './ReminderTimeChip';
import { useReminderSwitch } from './useReminderSwitch';

/** The window width, in multiples of the font size, from which the title and the time fit on one line. */
const MIN_SINGLE_LINE_WIDTH_EM = 22.5;

export function ReminderRow(): ReactNode {
  const { reminders } = useServices();
  const { isOn, isBlocked, setIsOn, cancelRequest } = useReminderSwitch();
  const { fontSize } = useTheme().textVariants.body;
  const isSingleLine = useWindowDimensions().width >= fontSize * MIN_SINGLE_LINE_WIDTH_EM;
  return (
    <Box>
      <SwitchRow
        title="Daily reminder"
        leading={<IconTile icon={Bell} tone="orange" size="small" />}
        isOn={isOn}
        onChange={setIsOn}
      />
      {/* A sibling of the row, because a screen reader cannot reach a button inside a switch. */}
      {isOn && (
        <View style={isSingleLine ? styles.besideSwitch : styles.belowTitle}>
          <ReminderTimeChip />
        </View>
      )}
      {isBlocked && (
        <Box role="alert" paddingHorizontal="m" paddingBottom="m">
          <Notice
            icon={BellOff}
            tone="warning"
            title="Notifications are off for this app"
            message="Allow them in your phone’s settings to get the reminder."
            action={{ label: 'Phone settings', onPress: () => void reminders.openSystemSettings() }}
            onDismiss={cancelRequest}
          />
        </Box>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  besideSwitch: { position: 'absolute', top: 0, bottom: 0, end: 74, justifyContent: 'center' },
  belowTitle: { alignSelf: 'flex-start', marginStart: 58, marginBottom: 8 },
});
