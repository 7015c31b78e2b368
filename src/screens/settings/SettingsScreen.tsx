import { useNavigation } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { updateSettings } from '../../ledger/settings';
import { useLockStatus } from '../../state/LockProvider';
import { useServices } from '../../state/ServicesContext';
import { useSettings } from '../../state/SettingsProvider';
import { useLedgerMutation } from '../../state/useLedgerMutation';
import { IconTile } from '../../ui/IconTile';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Section } from '../../ui/Section';
import { SettingsRow } from '../../ui/SettingsRow';
import { SwitchRow } from '../../ui/SwitchRow';
import { TabHeader } from '../../ui/TabHeader';
import { Text } from '../../ui/Text';
import { BackupSettingsRow } from '../backup/BackupSettingsRow';
import { ReminderRow } from '../reminder/ReminderRow';
import { ThemePicker } from './ThemePicker';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const { appVersion } = useServices();
  const isLockEnabled = useLockStatus().isEnabled;
  const settings = useSettings();
  const { mutate: changeSettings } = useLedgerMutation(updateSettings);
  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScrollContent>
        <ThemePicker />
        <Section title="Everyday use">
          <RowGroup inset="smallTile">
            <SettingsRow
              title="Passcode"
              icon={Lock}
              tone="blue"
              value={isLockEnabled ? 'On' : 'Off'}
              onPress={() => navigation.navigate('Passcode')}
            />
            <ReminderRow />
            <SwitchRow
              title="Fill in amount from last time"
              leading={<IconTile icon={RotateCcwClock} tone="violet" size="small" />}
              isOn={settings.isFillAmountEnabled}
              onChange={(isFillAmountEnabled) => changeSettings({ isFillAmountEnabled })}
            />
            <SettingsRow title="Categories" icon={Tag} tone="pink" onPress={() => navigation.navigate('Categories')} />
            <SettingsRow title="Payees" icon={Store} tone="amber" onPress={() => navigation.navigate('Payees')} />
          </RowGroup>
        </Section>
        <Section title="Your data">
          <RowGroup inset="smallTile">
            <BackupSettingsRow />
            <SettingsRow
              title="Import a file"
              icon={Download}
              tone="teal"
              onPress={() => navigation.navigate('Import', {})}
            />
            <SettingsRow
              title="Export CSV"
              icon={Share}
              tone="slate"
              onPress={() => navigation.navigate('ExportCsv', {})}
            />
            <SettingsRow
              title="Currency"
              icon={Coins}
              tone="amber"
              value={settings.currency.code}
              onPress={() => navigation.navigate('Currency')}
            />
          </RowGroup>
        </Section>
        <Section title="About">
          <RowGroup inset="smallTile">
            <SettingsRow
              title="Privacy"
              icon={ShieldCheck}
              tone="green"
              onPress={() => navigation.navigate('Privacy')}
            />
            <SettingsRow
              title="Version"
              icon={Info}
              tone="slate"
              value={appVersion}
              hasChevron={false}
              accessibilityLabel={`Version ${appVersion}`}
            />
          </RowGroup>
        </Section>
        <Text variant="detail" color="textSecondary" textAlign="center">
          {'Your records stay on this phone.\nNo ads, no tracking, no sign-up.'}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
