import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { getEligibleParents, type Category } from '../../domain/category';
import { saveCategory } from '../../ledger/categories/categoryCommands';
import { useCategories } from '../../state/CategoriesProvider';
import { useLedger } from '../../state/SessionContext';
import { useLedgerMutation } from '../../state/useLedgerMutation';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { SheetFrame, SheetPortal } from '../../ui/overlays/Sheet';
import { TextField } from '../../ui/TextField';
import { useSheetExit } from '../useSheetExit';
import { ColorPicker, IconPicker } from './AppearancePickers';
import { createCategoryFormSchema } from './categoryFormSchema';
import { ParentRow } from './ParentRow';

/** The category to edit or, without an id, the initial values of a new one. */
export type CategoryDraft = Partial<Category> & Pick<Category, 'kind'>;

interface CategoryFormSheetProps {
  draft: CategoryDraft;
  /** A button to show beside Save. */
  secondaryAction?: ReactNode;
  onSaved?: (categoryId: string) => void;
  onClose: () => void;
}

/** A sheet and not a screen, so that it can open over the category picker of an unsaved form. */
export function CategoryFormSheet(props: CategoryFormSheetProps): ReactNode {
  return (
    <SheetPortal>
      <CategoryForm {...props} />
    </SheetPortal>
  );
}

function CategoryForm({ draft, secondaryAction, onSaved, onClose }: CategoryFormSheetProps): ReactNode {
  const { generateId } = useLedger();
  const { categories, findCategory } = useCategories();
  const [id] = useState(() => draft.id ?? generateId());
  const { control, handleSubmit, formState } = useForm<Category>({
    defaultValues: { name: '', parentId: null, color: 'blue', icon: 'tag', ...draft, id },
    resolver: zodResolver(createCategoryFormSchema(categories)),
  });
  const { field: name } = useController({ control, name: 'name' });
  const { field: parentId } = useController({ control, name: 'parentId' });
  const { field: color } = useController({ control, name: 'color' });
  const { field: icon } = useController({ control, name: 'icon' });
  const exitSheet = useSheetExit(formState.isDirty, onClose);
  const saving = useLedgerMutation(saveCategory, {
    onSuccess() {
      onClose();
      onSaved?.(id);
    },
  });
  const submitForm = (): void => void handleSubmit((category) => saving.mutate(category))();
  const eligibleParents = getEligibleParents(categories, { id, kind: draft.kind });
  const parent = findCategory(parentId.value);

  const footer = (
    <Box flexDirection="row" gap="s">
      {secondaryAction}
      <Box flex={1}>
        <Button label="Save" isBusy={saving.isPending} onPress={submitForm} />
      </Box>
    </Box>
  );
  // In the header, the field and its error stay in view however far the icons are scrolled.
  const nameField = (
    <TextField
      label="Name"
      autoFocus={draft.name === undefined}
      returnKeyType="done"
      value={name.value}
      onChangeText={name.onChange}
      errorMessage={formState.errors.name?.message}
    />
  );

  return (
    <SheetFrame
      title={draft.id === undefined ? 'New category' : 'Edit category'}
      isFullHeight
      header={nameField}
      footer={footer}
      onClose={exitSheet}
    >
      {eligibleParents.length > 0 && (
        <ParentRow parents={eligibleParents} value={parentId.value} onChange={parentId.onChange} />
      )}
      {parent === undefined && <ColorPicker value={color.value} onChange={color.onChange} />}
      <IconPicker color={parent?.color ?? color.value} value={icon.value} onChange={icon.onChange} />
    </SheetFrame>
  );
}
