import Ban from 'lucide-react-native/icons/ban';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { ACCOUNT_APPEARANCES } from '../../components/accountAppearance';
import { QueryFallback } from '../../components/QueryFallback';
import type { Account } from '../../domain/account';
import type { FileAccount } from '../../import/getImportStep';
import { findAccountByName, type AccountChoice } from '../../import/preview/destinations';
import { useFormatter, type Formatter } from '../../state/FormatterProvider';
import { useAccounts } from '../../state/useAccounts';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import type { SheetOption } from '../../ui/overlays/OptionSheet';
import { RowGroup } from '../../ui/RowGroup';
import { ScrollContent } from '../../ui/ScrollContent';
import { DestinationSection } from './DestinationSection';
import { StepHeader } from './StepHeader';
import { StepPrompt } from './StepPrompt';

interface AccountsStepProps {
  fileName: string;
  fileAccounts: FileAccount[];
  /** Preselected if there is one for each of fileAccounts. */
  previousChoices: readonly AccountChoice[];
  onConfirm: (choices: AccountChoice[]) => void;
  onBack: () => void;
}

type ChooserProps = Omit<AccountsStepProps, 'onBack'> & { accounts: Account[] };

/** An option's value is an account id, this, or null to skip. */
const NEW_ACCOUNT_VALUE = 'new';
const SKIP_OPTION = { value: null, title: 'Don’t import', leading: <IconTile icon={Ban} tone="slate" /> };

function toChoice(value: string | null): AccountChoice {
  if (value === null) return { kind: 'skip' };
  return value === NEW_ACCOUNT_VALUE ? { kind: 'new' } : { kind: 'existing', accountId: value };
}

function toOptionValue(choice: AccountChoice): string | null {
  if (choice.kind === 'skip') return null;
  return choice.kind === 'new' ? NEW_ACCOUNT_VALUE : choice.accountId;
}

/** An archived account is offered only if the file names it. */
function getOptions(fileAccount: FileAccount, accounts: Account[], formatter: Formatter): SheetOption<string>[] {
  const namedAccount = findAccountByName(fileAccount, accounts);
  const accountOptions = accounts
    .filter((account) => !account.isArchived || account === namedAccount)
    .map((account) => ({
      value: account.id,
      title: account.name,
      subtitle: formatter.formatMoney(account.balanceMinor),
      leading: <IconTile {...ACCOUNT_APPEARANCES[account.type]} />,
    }));
  const leading = <IconTile icon={Plus} tone="accent" />;
  return [
    ...accountOptions,
    { value: NEW_ACCOUNT_VALUE, title: 'New account', subtitle: 'Set up from this file', leading },
  ];
}

export function AccountsStep({ onBack, ...props }: AccountsStepProps): ReactNode {
  const query = useAccounts();
  const Chooser = props.fileAccounts.length === 1 ? SingleAccountChooser : MultipleAccountChooser;
  return (
    <>
      <StepHeader onBack={onBack} />
      {query.data ? <Chooser {...props} accounts={query.data} /> : <QueryFallback query={query} />}
    </>
  );
}

function SingleAccountChooser({ fileName, fileAccounts, accounts, onConfirm }: ChooserProps): ReactNode {
  const formatter = useFormatter();
  const options = fileAccounts.flatMap((fileAccount) => getOptions(fileAccount, accounts, formatter));
  return (
    <ScrollContent>
      <StepPrompt title="Which account is this for?" message={`Choose where ${fileName} goes.`} />
      <RowGroup inset="tile">
        {options.map(({ value, ...rowProps }) => (
          <ListRow key={value} {...rowProps} hasChevron onPress={() => onConfirm([toChoice(value)])} />
        ))}
      </RowGroup>
    </ScrollContent>
  );
}

function MultipleAccountChooser({
  fileName,
  fileAccounts,
  previousChoices,
  accounts,
  onConfirm,
}: ChooserProps): ReactNode {
  const formatter = useFormatter();
  const [values, setValues] = useState<(string | null)[]>(() =>
    previousChoices.length === fileAccounts.length
      ? previousChoices.map(toOptionValue)
      : fileAccounts.map((fileAccount) => findAccountByName(fileAccount, accounts)?.id ?? NEW_ACCOUNT_VALUE),
  );
  return (
    <>
      <ScrollContent>
        <StepPrompt
          title="Where does each account go?"
          message={`${fileName} has ${formatter.formatCount(fileAccounts.length, 'account')}.`}
        />
        {fileAccounts.map((fileAccount, index) => (
          <DestinationSection
            key={index}
            title={fileAccount.name ?? `Account ${index + 1}`}
            countText={formatter.formatCount(fileAccount.rowCount ?? 0, 'transaction')}
            options={[...getOptions(fileAccount, accounts, formatter), SKIP_OPTION]}
            value={values[index] ?? null}
            onChange={(value) => setValues(values.with(index, value))}
          />
        ))}
      </ScrollContent>
      <Footer>
        <Button
          label="Continue"
          isDisabled={values.every((value) => value === null)}
          onPress={() => onConfirm(values.map(toChoice))}
        />
      </Footer>
    </>
  );
}
