import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import {
  buildCategoryTree,
  filterCategoryTree,
  type Category,
  type CategoryKind,
  type CategoryNode,
} from '../domain/category';
import { useCategories } from '../state/CategoriesProvider';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { IconTile } from '../ui/IconTile';
import { OptionRow } from '../ui/OptionRow';
import { SheetFrame, SheetPortal } from '../ui/overlays/Sheet';
import { SearchField } from '../ui/SearchField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { useDisclosure } from '../ui/useDisclosure';
import { CategoryFormSheet } from './category-form/CategoryFormSheet';
import { getCategoryAppearance } from './categoryAppearance';
import { CATEGORY_ICONS } from './categoryIcons';

const DEPOSIT_KIND_OPTIONS = [
  { value: 'income', label: 'Income' },
  { value: 'expense', label: 'Refund' },
] as const;

interface CategorySelection {
  /** Null is "Uncategorized". Undefined selects nothing. */
  value?: string | null;
  onChange: (categoryId: string | null) => void;
}

interface CategorySheetProps extends CategorySelection {
  title?: string;
  kind: CategoryKind;
  /** Lets the user switch kind, because a deposit under an expense category is a refund. */
  isDeposit?: boolean;
  /** Left out with its subcategories. */
  excludedCategoryId?: string;
  onClose: () => void;
}

/** A searchable picker over the category tree. A category that is added from it becomes the selection. */
export function CategorySheet(props: CategorySheetProps): ReactNode {
  return (
    <SheetPortal>
      <CategorySearch {...props} />
    </SheetPortal>
  );
}

function CategorySearch({
  title = 'Category',
  kind: initialKind,
  isDeposit = false,
  excludedCategoryId,
  value,
  onChange,
  onClose,
}: CategorySheetProps): ReactNode {
  const categories = useCategories().categories.filter(({ id }) => id !== excludedCategoryId);
  const [kind, setKind] = useState(initialKind);
  const [searchText, setSearchText] = useState('');
  const formSheet = useDisclosure();
  const parents = filterCategoryTree(buildCategoryTree(categories, kind), searchText);
  const hasNoMatch = parents.length === 0 && searchText !== '';
  const isRefund = isDeposit && kind === 'expense';
  // A new category could be filed under the excluded one.
  const canAdd = excludedCategoryId === undefined;

  function selectCategory(categoryId: string | null): void {
    onClose();
    onChange(categoryId);
  }

  function getNoMatchHint(): string {
    if (isDeposit) return `Look under ${isRefund ? 'Income' : 'Refund'}, or add it as a new category.`;
    return canAdd ? 'Check the spelling, or add it as a new category.' : 'Check the spelling, or try a shorter word.';
  }

  const addButton = (
    <Button label="New category" icon={Plus} variant={hasNoMatch ? 'primary' : 'plain'} onPress={formSheet.open} />
  );

  return (
    <SheetFrame
      title={title}
      isFullHeight
      onClose={onClose}
      header={
        <SearchField
          label="Search categories"
          autoCapitalize="sentences"
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      footer={canAdd ? addButton : undefined}
    >
      <Box gap="s">
        {isDeposit && (
          <SegmentedControl
            accessibilityLabel="Income or refund"
            options={DEPOSIT_KIND_OPTIONS}
            value={kind}
            onChange={setKind}
          />
        )}
        {parents.map((parent) => (
          <CategoryGroup key={parent.id} parent={parent} value={value} onChange={selectCategory} />
        ))}
        {searchText === '' && !isRefund && (
          <Card>
            <CategoryOption value={value} onChange={selectCategory} />
          </Card>
        )}
      </Box>
      {hasNoMatch && <EmptyState icon={SearchX} title="No matching category" message={getNoMatchHint()} />}
      {formSheet.isOpen && (
        <CategoryFormSheet
          draft={searchText === '' ? { kind } : { kind, name: searchText }}
          onSaved={selectCategory}
          onClose={formSheet.close}
        />
      )}
    </SheetFrame>
  );
}

function CategoryOption({ category, value, onChange }: CategorySelection & { category?: Category }): ReactNode {
  const categoryId = category?.id ?? null;
  const appearance = getCategoryAppearance(category);
  return (
    <OptionRow
      title={appearance.label}
      leading={<IconTile {...appearance} size="small" />}
      isSelected={value === categoryId}
      onPress={() => onChange(categoryId)}
    />
  );
}

function CategoryGroup({ parent, value, onChange }: CategorySelection & { parent: CategoryNode }): ReactNode {
  return (
    <Card>
      <CategoryOption category={parent} value={value} onChange={onChange} />
      {parent.children.length > 0 && (
        <Box flexDirection="row" flexWrap="wrap" columnGap="s" paddingHorizontal="l" paddingBottom="s">
          {parent.children.map((child) => (
            <Chip
              key={child.id}
              role="radio"
              label={child.name}
              icon={CATEGORY_ICONS[child.icon]}
              isHighlighted={child.id === value}
              onPress={() => onChange(child.id)}
            />
          ))}
        </Box>
      )}
    </Card>
  );
}
