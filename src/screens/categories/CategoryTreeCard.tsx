import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps, ReactNode } from 'react';
import type { CategoryDraft } from '../../components/category-form/CategoryFormSheet';
import { getCategoryAppearance } from '../../components/categoryAppearance';
import { CATEGORY_ICONS } from '../../components/categoryIcons';
import type { CategoryNode } from '../../domain/category';
import { useFormatter } from '../../state/FormatterProvider';
import { Box } from '../../ui/Box';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { useTheme } from '../../ui/theme/useTheme';

/** Aligns the icon of a subcategory with the name of its parent. */
const CHILD_INDENT = 50;
/** Aligns the name of a subcategory with the name of its parent. */
const LARGE_TEXT_CHILD_INDENT = 18;

interface CategoryTreeCardProps {
  parent: CategoryNode;
  onEdit: (draft: CategoryDraft) => void;
}

export function CategoryTreeCard({ parent: { children, ...parent }, onEdit }: CategoryTreeCardProps): ReactNode {
  const { formatCount } = useFormatter();
  const childCountText =
    children.length > 0 ? formatCount(children.length, 'subcategory', 'subcategories') : 'No subcategories';

  return (
    <Box paddingBottom="m">
      <RowGroup inset="tile">
        <ListRow
          title={parent.name}
          subtitle={childCountText}
          accessibilityLabel={`${parent.name}, ${childCountText}`}
          leading={<IconTile {...getCategoryAppearance(parent)} />}
          hasChevron
          onPress={() => onEdit(parent)}
        />
        {children.map((child) => (
          <ListRow
            key={child.id}
            title={child.name}
            accessibilityLabel={`${child.name}, in ${parent.name}`}
            leading={<IndentedIcon icon={CATEGORY_ICONS[child.icon]} color={child.color} />}
            hasChevron
            onPress={() => onEdit(child)}
          />
        ))}
        <ListRow
          title="Add subcategory"
          titleColor="accent"
          accessibilityLabel={`Add subcategory to ${parent.name}`}
          leading={<IndentedIcon icon={Plus} color="accent" />}
          onPress={() => onEdit({ kind: parent.kind, parentId: parent.id, color: parent.color, icon: parent.icon })}
        />
      </RowGroup>
    </Box>
  );
}

function IndentedIcon(props: ComponentProps<typeof Icon>): ReactNode {
  const { isLargeText } = useTheme();
  return (
    <Box style={{ marginStart: isLargeText ? LARGE_TEXT_CHILD_INDENT : CHILD_INDENT }}>
      <Icon {...props} />
    </Box>
  );
}
