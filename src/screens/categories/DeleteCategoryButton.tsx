import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { getCategoryAppearance } from '../../components/categoryAppearance';
import { CategorySheet } from '../../components/CategorySheet';
import type { Category } from '../../domain/category';
import { deleteCategory } from '../../ledger/categories/categoryCommands';
import { getCategoryUsage, type CategoryUsage } from '../../ledger/categories/getCategoryUsage';
import { useCategories } from '../../state/CategoriesProvider';
import { useFormatter, type Formatter } from '../../state/FormatterProvider';
import { useLedgerMutation } from '../../state/useLedgerMutation';
import { useLedgerSnapshot } from '../../state/useLedgerQuery';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/overlays/DialogProvider';
import { useSnackbar } from '../../ui/overlays/SnackbarProvider';
import { useDisclosure } from '../../ui/useDisclosure';

interface DeleteCategoryButtonProps {
  category: Category;
  onDeleted: () => void;
}

function isInUse({ transactionCount, ruleCount }: CategoryUsage): boolean {
  return transactionCount > 0 || ruleCount > 0;
}

/** Returns text such as `12 transactions and 1 recurring transaction`. */
function describeRecords({ transactionCount, ruleCount }: CategoryUsage, { formatCount }: Formatter): string {
  const phrases = [];
  if (transactionCount > 0) phrases.push(formatCount(transactionCount, 'transaction'));
  if (ruleCount > 0) phrases.push(formatCount(ruleCount, 'recurring transaction'));
  return phrases.join(' and ');
}

function describeDeletion(usage: CategoryUsage, replacementName: string, formatter: Formatter): string {
  const sentences = [];
  if (usage.subcategoryCount > 0) {
    sentences.push(
      `This also deletes its ${formatter.formatCount(usage.subcategoryCount, 'subcategory', 'subcategories')}.`,
    );
  }
  if (isInUse(usage)) sentences.push(`${describeRecords(usage, formatter)} will move to ${replacementName}.`);
  return [...sentences, 'This can’t be undone.'].join(' ');
}

/** Asks for a replacement if the category is in use, and then for confirmation. */
export function DeleteCategoryButton({ category, onDeleted }: DeleteCategoryButtonProps): ReactNode {
  const formatter = useFormatter();
  const { findCategory } = useCategories();
  const { requestConfirmation } = useDialogs();
  const { showSnackbar } = useSnackbar();
  const replacementSheet = useDisclosure();
  const { data: usage } = useLedgerSnapshot((database) => getCategoryUsage(database, category.id));
  const deletion = useLedgerMutation(deleteCategory, {
    onSuccess() {
      onDeleted();
      showSnackbar({ message: `${category.name} deleted` });
    },
  });
  if (usage === undefined) return null;

  const confirmDeletion = async (replacementId: string | null): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${category.name}?`,
      message: describeDeletion(usage, getCategoryAppearance(findCategory(replacementId)).label, formatter),
      confirmLabel: 'Delete category',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ categoryId: category.id, replacementId });
  };

  return (
    <>
      <Button
        label="Delete"
        icon={Trash}
        variant="destructive"
        isBusy={deletion.isPending}
        onPress={isInUse(usage) ? replacementSheet.open : () => void confirmDeletion(null)}
      />
      {replacementSheet.isOpen && (
        <CategorySheet
          title="Move its transactions to…"
          kind={category.kind}
          excludedCategoryId={category.id}
          onChange={(replacementId) => void confirmDeletion(replacementId)}
          onClose={replacementSheet.close}
        />
      )}
    </>
  );
}
