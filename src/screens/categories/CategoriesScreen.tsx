import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { useState, type ReactNode } from 'react';
import { CategoryFormSheet, type CategoryDraft } from '../../components/category-form/CategoryFormSheet';
import { CategoryKindControl } from '../../components/CategoryKindControl';
import { buildCategoryTree, type CategoryKind } from '../../domain/category';
import { useCategories } from '../../state/CategoriesProvider';
import { Box } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { useSnackbar } from '../../ui/overlays/SnackbarProvider';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useContentPadding } from '../../ui/useContentPadding';
import { VirtualList } from '../../ui/VirtualList';
import { CategoryTreeCard } from './CategoryTreeCard';
import { DeleteCategoryButton } from './DeleteCategoryButton';

export function CategoriesScreen(): ReactNode {
  const { categories, findCategory } = useCategories();
  const { showSnackbar } = useSnackbar();
  const contentPadding = useContentPadding();
  const [kind, setKind] = useState<CategoryKind>('expense');
  const [draft, setDraft] = useState<CategoryDraft | null>(null);
  const editedCategory = findCategory(draft?.id ?? null);
  const closeForm = (): void => setDraft(null);

  return (
    <Screen>
      <ScreenHeader
        title="Categories"
        action={<IconButton icon={Plus} label="New category" onPress={() => setDraft({ kind })} />}
      />
      <Box paddingHorizontal="l" paddingTop="xs" paddingBottom="s">
        <CategoryKindControl value={kind} onChange={setKind} />
      </Box>
      <VirtualList
        key={kind}
        data={buildCategoryTree(categories, kind)}
        keyExtractor={(parent) => parent.id}
        renderItem={({ item }) => <CategoryTreeCard parent={item} onEdit={setDraft} />}
        ListEmptyComponent={
          <EmptyState
            icon={Tags}
            title={`No ${kind} categories`}
            message="Categories group your transactions in Charts."
          >
            <Button label="Add a category" onPress={() => setDraft({ kind })} />
          </EmptyState>
        }
        contentContainerStyle={contentPadding}
      />
      {draft && (
        <CategoryFormSheet
          draft={draft}
          secondaryAction={editedCategory && <DeleteCategoryButton category={editedCategory} onDeleted={closeForm} />}
          onSaved={() => showSnackbar({ message: 'Category saved' })}
          onClose={closeForm}
        />
      )}
    </Screen>
  );
}
