import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';
import { CurrentStep } from './CurrentStep';
import { ProgressStep } from './ProgressStep';
import { StartStep } from './StartStep';
import { useImportFlow } from './useImportFlow';

type ImportScreenProps = StaticScreenProps<{
  /** The account to import into. Without it, the user is asked. */
  accountId?: string;
}>;

export function ImportScreen({ route }: ImportScreenProps): ReactNode {
  const flow = useImportFlow(route.params.accountId);
  const { entries, work } = flow;
  const entry = entries.at(-1);
  if (work.fraction !== null) {
    return (
      <Screen>
        <ProgressStep title="Reading your file" fraction={work.fraction} onCancel={work.cancelWork} />
      </Screen>
    );
  }
  return (
    <Screen>
      {entry ? <CurrentStep key={entries.length} {...entry} flow={flow} /> : <StartStep onPickFile={flow.pickFile} />}
    </Screen>
  );
}
