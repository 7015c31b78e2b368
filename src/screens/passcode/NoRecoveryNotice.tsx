import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/Notice';

export function NoRecoveryNotice(): ReactNode {
  return (
    <Notice
      icon={TriangleAlert}
      tone="warning"
      title="A forgotten PIN can’t be recovered"
      message="The only reset is to erase all data, so keep a recent backup."
    />
  );
}
