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
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { IconTile } from '../ui/IconTile';
import { OptionRow } from '../ui/OptionRow';
import { SheetFrame, SheetPortal } from '../ui/overlays/Sheet';
import { SearchField } from '../ui/SearchField';
import { getCategoryAppearance } from './categoryAppearance';
import { CATEGORY_ICONS } from './categoryIcons';

interface CategorySelection {
  /** Null is "Uncategorized". */
  value: string | null;
  onChange: (categoryId: string | null) => void;
}

interface CategorySheetProps extends CategorySelection {
  kind: CategoryKind;
  onClose: () => void;
}

/** A searchable picker over the category tree. */
export function CategorySheet(props: CategorySheetProps): ReactNode {
  return (
    <SheetPortal>
      <CategorySearch {...props} />
    </SheetPortal>
  );
}

function CategorySearch({ kind, value, onChange, onClose }: CategorySheetProps): ReactNode {
  const { categories } = useCategories();
  const [searchText, setSearchText] = useState('');
  const parents = filterCategoryTree(buildCategoryTree(categories, kind), searchText);

  function selectCategory(categoryId: string | null): void {
    onClose();
    onChange(categoryId);
  }

  return (
    <SheetFrame
      title="Category"
      isFullHeight
      onClose={onClose}
      header={<SearchField label="Search categories" value={searchText} onChangeText={setSearchText} />}
    >
      <Box gap="s">
        {parents.map((parent) => (
          <CategoryGroup key={parent.id} parent={parent} value={value} onChange={selectCategory} />
        ))}
        {searchText === '' && (
          <Card>
            <CategoryOption value={value} onChange={selectCategory} />
          </Card>
        )}
      </Box>
      {parents.length === 0 && searchText !== '' && (
        <EmptyState icon={SearchX} title="No matching category" message="Check the spelling, or try a shorter word." />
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
