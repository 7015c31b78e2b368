import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Share from 'lucide-react-native/icons/share';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { updateSettings } from '../../ledger/settings';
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
import { ThemePicker } from './ThemePicker';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const settings = useSettings();
  const { mutate: changeSettings } = useLedgerMutation(updateSettings);
  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScrollContent>
        <ThemePicker />
        <Section title="Everyday use">
          <RowGroup inset="smallTile">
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
          </RowGroup>
        </Section>
        <Text variant="detail" color="textSecondary" textAlign="center">
          {'Your records stay on this phone.\nNo ads, no tracking, no sign-up.'}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
