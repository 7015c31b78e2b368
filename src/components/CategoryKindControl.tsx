import type { ReactNode } from 'react';
import type { CategoryKind } from '../domain/category';
import { SegmentedControl } from '../ui/SegmentedControl';

const KIND_OPTIONS = [
  { value: 'expense', label: 'Expenses' },
  { value: 'income', label: 'Income' },
] as const;

export function CategoryKindControl(props: { value: CategoryKind; onChange: (kind: CategoryKind) => void }): ReactNode {
  return <SegmentedControl accessibilityLabel="Expenses or income" options={KIND_OPTIONS} {...props} />;
}
