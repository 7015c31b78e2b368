import { StackActions, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import type { ImportPreview } from '../../import/preview/importPreview';
import type { BalanceCheck, ImportSummary } from '../../import/preview/summarizeImport';
import { useFormatter } from '../../state/FormatterProvider';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { StatusHeader } from '../../ui/StatusHeader';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { BalanceNotice } from './BalanceNotice';
import { describeFinishedImport } from './importLabels';
import { LatestImportSection } from './LatestImportSection';
import { NewAccountsSection } from './NewAccountsSection';

interface FinishedStepProps {
  preview: ImportPreview;
  summary: ImportSummary;
  onUndone: () => void;
}

export function FinishedStep({ preview, summary, onUndone }: FinishedStepProps): ReactNode {
  const navigation = useNavigation();
  const message = `${describeFinishedImport(summary, useFormatter())}.`;
  const hasChanges = summary.addedCount + summary.clearedCount + summary.correctedCount > 0;
  const hasOneAccount = preview.accounts.length === 1;
  const soleCheck = hasOneAccount ? summary.balanceChecks[0] : undefined;
  const getReconcileParams = ({ account, statement }: BalanceCheck) => ({ accountId: account.id, statement });
  useAnnouncement(message);

  return (
    <>
      <ScreenHeader title="Import a file" exitKind="close" />
      <ScrollContent>
        <StatusHeader
          icon={Check}
          tone="accent"
          title={hasChanges ? 'Import complete' : 'Nothing new'}
          message={message}
        />
        {summary.balanceChecks.map((check) => (
          <BalanceNotice
            key={check.account.id}
            check={check}
            isCommitted
            isAccountNamed={!hasOneAccount}
            onReconcile={hasOneAccount ? undefined : () => navigation.navigate('Reconcile', getReconcileParams(check))}
          />
        ))}
        <NewAccountsSection
          accountIds={preview.accounts.filter(({ isNew }) => isNew).map(({ account }) => account.id)}
        />
        {hasChanges && <LatestImportSection onUndone={onUndone} />}
      </ScrollContent>
      <Footer>
        {soleCheck && (
          <Button
            label="Reconcile with this statement"
            onPress={() => navigation.dispatch(StackActions.replace('Reconcile', getReconcileParams(soleCheck)))}
          />
        )}
        <Button label="Done" variant={soleCheck ? 'plain' : 'primary'} onPress={() => navigation.goBack()} />
      </Footer>
    </>
  );
}
