import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useAccounts } from '../../state/useAccounts';
import { Screen } from '../../ui/Screen';
import { CurrentStep } from './CurrentStep';
import { ProgressStep } from './ProgressStep';
import { StartStep } from './StartStep';
import { useImportFlow } from './useImportFlow';

type ImportScreenProps = StaticScreenProps<{
  /** The account to import into. Without it, the user is asked. */
  accountId?: string;
}>;

/** Undoing an import deletes the accounts that it created, and Back would then lead to the register of accountId. */
function useExitOnAccountDeletion(accountId: string | undefined): void {
  const navigation = useNavigation();
  const { data: accounts } = useAccounts();
  const isDeleted = accountId !== undefined && accounts !== undefined && accounts.every(({ id }) => id !== accountId);
  useEffect(() => {
    if (isDeleted) navigation.dispatch(StackActions.popToTop());
  }, [isDeleted, navigation]);
}

export function ImportScreen({ route }: ImportScreenProps): ReactNode {
  const flow = useImportFlow(route.params.accountId);
  const { entries, work } = flow;
  const entry = entries.at(-1);
  useExitOnAccountDeletion(route.params.accountId);

  if (work.fraction !== null) {
    return (
      <Screen>
        <ProgressStep title="Reading your file…" fraction={work.fraction} onCancel={work.cancelWork} />
      </Screen>
    );
  }
  return (
    <Screen>
      {entry ? <CurrentStep key={entries.length} {...entry} flow={flow} /> : <StartStep onPickFile={flow.pickFile} />}
    </Screen>
  );
}
