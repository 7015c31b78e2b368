import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import type { Payee } from '../../domain/payee';
import { foldCase, normalizeName } from '../../domain/text';
import { MAX_PAYEE_NAME_LENGTH } from '../../domain/transaction';
import { getPayeeSuggestions } from '../../ledger/payees/payeeSuggestions';
import { useCategories } from '../../state/CategoriesProvider';
import { useLedgerQuery } from '../../state/useLedgerQuery';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { SheetFrame, SheetPortal } from '../../ui/overlays/Sheet';
import { RowGroup } from '../../ui/RowGroup';
import { SearchField } from '../../ui/SearchField';
import { getCategoryAppearance } from '../categoryAppearance';

interface PayeeSheetProps {
  initialName: string;
  onPickPayee: (payee: Payee) => void;
  /** Called for a name that is not a saved payee. */
  onEnterName: (name: string) => void;
  onClose: () => void;
}

/** Text entry with autocomplete. However the sheet is closed, the typed name is kept. */
export function PayeeSheet(props: PayeeSheetProps): ReactNode {
  return (
    <SheetPortal>
      <PayeeAutocomplete {...props} />
    </SheetPortal>
  );
}

function PayeeAutocomplete({ initialName, onPickPayee, onEnterName, onClose }: PayeeSheetProps): ReactNode {
  const { findCategory } = useCategories();
  const [text, setText] = useState(initialName);
  const name = normalizeName(text);
  const { data: payees } = useLedgerQuery(
    ['payeeSuggestions', name],
    (database) => getPayeeSuggestions(database, name),
    { shouldKeepPreviousData: true },
  );
  const exactMatch = payees?.find((payee) => foldCase(payee.name) === foldCase(name));

  function pickPayee(payee: Payee): void {
    onClose();
    onPickPayee(payee);
  }

  function submitName(): void {
    onClose();
    if (name === initialName) return;
    if (exactMatch) onPickPayee(exactMatch);
    else onEnterName(name);
  }

  const nameField = (
    <SearchField
      label="Payee name"
      autoFocus
      selectTextOnFocus
      autoCapitalize="words"
      returnKeyType="done"
      maxLength={MAX_PAYEE_NAME_LENGTH}
      value={text}
      onChangeText={setText}
      onSubmitEditing={submitName}
    />
  );
  return (
    <SheetFrame
      title="Payee"
      isFullHeight
      header={nameField}
      footer={<Button label="Done" onPress={submitName} />}
      onClose={submitName}
    >
      <RowGroup inset="tile">
        {payees?.map((payee) => {
          const appearance = getCategoryAppearance(findCategory(payee.lastCategoryId));
          return (
            <ListRow
              key={payee.id}
              title={payee.name}
              subtitle={appearance.label}
              accessibilityLabel={payee.name}
              leading={<IconTile {...appearance} />}
              onPress={() => pickPayee(payee)}
            />
          );
        })}
        {name !== '' && payees && !exactMatch && (
          <ListRow
            title={`Use “${name}”`}
            titleColor="accent"
            leading={<IconTile icon={Plus} tone="accent" />}
            onPress={submitName}
          />
        )}
      </RowGroup>
      {name === '' && payees?.length === 0 && (
        <EmptyState
          icon={Store}
          title="No payees yet"
          message="Type who you paid, or who paid you. Next time the name is one tap away."
        />
      )}
    </SheetFrame>
  );
}
