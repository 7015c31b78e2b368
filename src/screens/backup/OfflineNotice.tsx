import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/Notice';

export function OfflineNotice(): ReactNode {
  return <Notice icon={WifiOff} tone="warning" title="No connection" message="Go online to use Google Drive." />;
}
