import type { LucideIcon } from 'lucide-react-native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import EyeOff from 'lucide-react-native/icons/eye-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { Box } from '../../ui/Box';
import { IconTile } from '../../ui/IconTile';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import type { Tone } from '../../ui/theme/createTheme';
import { useTheme } from '../../ui/theme/useTheme';

export function PrivacyScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Privacy" />
      <ScrollContent>
        <Section title="What stays here">
          <RowGroup>
            <PrivacyTopic icon={Smartphone} tone="green" title="Your records">
              They are stored on this phone. There is no sign-up and no bank connection, and the developer never sees
              them.
            </PrivacyTopic>
            <PrivacyTopic icon={EyeOff} tone="violet" title="How you use the app">
              No ads, no analytics, no tracking.
            </PrivacyTopic>
            <PrivacyTopic icon={Lock} tone="blue" title="Your PIN">
              It is checked on this phone and left out of the app’s backups. It locks the app, but doesn’t encrypt your
              records.
            </PrivacyTopic>
          </RowGroup>
        </Section>
        <Section title="What can leave this phone">
          <RowGroup>
            <PrivacyTopic icon={CloudUpload} tone="teal" title="Google Drive backups">
              Only if you sign in. They go straight to a private app folder in your own Drive.
            </PrivacyTopic>
            <PrivacyTopic icon={Share} tone="slate" title="Files you share">
              A CSV or backup file goes only where you send it. Anyone who has the file can read it.
            </PrivacyTopic>
            <PrivacyTopic icon={HardDrive} tone="orange" title="Your phone’s own backup">
              On iPhone, your iCloud or computer backup includes your records. On Android, the cloud backup leaves them
              out, and a phone-to-phone transfer includes them.
            </PrivacyTopic>
            <PrivacyTopic icon={Star} tone="amber" title="A rating, if you give one">
              The app store may ask for one, at most once per version. It gets none of your records.
            </PrivacyTopic>
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}

interface PrivacyTopicProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  children: string;
}

/** Focusable, so that a hardware keyboard can scroll a page that has no controls. */
function PrivacyTopic({ icon, tone, title, children }: PrivacyTopicProps): ReactNode {
  const { isLargeText } = useTheme();
  return (
    <Box accessible tabIndex={0} flexDirection={isLargeText ? 'column' : 'row'} gap="m" padding="l">
      <IconTile icon={icon} tone={tone} size="small" />
      <Box flexShrink={1} gap="xs" paddingTop="xs">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="paragraph" color="textSecondary">
          {children}
        </Text>
      </Box>
    </Box>
  );
}
