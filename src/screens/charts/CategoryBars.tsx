import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { getCategoryAppearance } from '../../components/categoryAppearance';
import type { CategoryBar } from '../../domain/categoryBars';
import type { ReportFilter } from '../../ledger/reports/reportFilter';
import { useCategories } from '../../state/CategoriesProvider';
import { useFormatter } from '../../state/FormatterProvider';
import { Box } from '../../ui/Box';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/useTheme';
import { Touchable } from '../../ui/Touchable';
import { getScopeLabel } from './chartLabels';

/** Below this width for the name, the figures wrap to their own line. */
const MIN_NAME_WIDTH = 72;
const NEGATIVE_TOTAL_NOTES = { expense: 'More refunded than spent', income: 'More deducted than received' };

interface BarContext {
  filter: ReportFilter;
  includesSubcategories: boolean;
}

/** Each bar opens the report of its category. */
export function CategoryBars({ bars, ...context }: BarContext & { bars: readonly CategoryBar[] }): ReactNode {
  return (
    <Card paddingVertical="xs">
      {bars.map((bar) => (
        <CategoryBarRow key={String(bar.categoryId)} bar={bar} {...context} />
      ))}
    </Card>
  );
}

function formatShare(shareFraction: number): string {
  const percent = Math.round(shareFraction * 100);
  return percent === 0 && shareFraction > 0 ? '<1%' : `${percent}%`;
}

function CategoryBarRow({ bar, filter, includesSubcategories }: BarContext & { bar: CategoryBar }): ReactNode {
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const category = useCategories().findCategory(bar.categoryId);
  const appearance = getCategoryAppearance(category);
  const label = getScopeLabel(category, includesSubcategories);
  const amountText = useFormatter().formatMoney(bar.totalMinor);
  const isNegative = bar.totalMinor < 0;
  const shareText = isNegative ? NEGATIVE_TOTAL_NOTES[filter.kind] : formatShare(bar.shareFraction);
  const scope = { categoryId: bar.categoryId, includesSubcategories };
  const routeName = includesSubcategories ? 'CategoryReport' : 'SubcategoryReport';
  const share = (
    <Text variant="detail" color="textSecondary" isTabular>
      {shareText}
    </Text>
  );

  return (
    <Touchable
      role="button"
      aria-label={`${label}, ${amountText}, ${shareText}`}
      onPress={() => navigation.navigate(routeName, { filter, scope })}
      flexDirection="row"
      alignItems="center"
      gap="m"
      paddingHorizontal="l"
      paddingVertical="m"
    >
      {!isLargeText && <IconTile {...appearance} />}
      <Box flex={1} gap={isNegative ? 'none' : 'xs'}>
        <Box flexDirection="row" flexWrap="wrap" alignItems="center" justifyContent="flex-end" columnGap="s">
          <Box flexGrow={1} flexShrink={1} flexBasis={isLargeText ? '100%' : MIN_NAME_WIDTH}>
            <Text numberOfLines={isLargeText ? undefined : 2}>{label}</Text>
          </Box>
          {!isNegative && share}
          <Text variant="bodyStrong" isTabular>
            {amountText}
          </Text>
        </Box>
        {isNegative ? share : <ProgressBar fraction={bar.lengthFraction} color={appearance.tone} />}
      </Box>
    </Touchable>
  );
}
