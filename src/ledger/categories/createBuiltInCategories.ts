import type { Category, CategoryIconName } from '../../domain/category';

interface BuiltInParent extends Omit<Category, 'id' | 'parentId'> {
  iconsByChildName: Record<string, CategoryIconName>;
}

const BUILT_IN_PARENTS: BuiltInParent[] = [
  {
    name: 'Food',
    kind: 'expense',
    color: 'orange',
    icon: 'utensils',
    iconsByChildName: { Groceries: 'shopping-basket', Dining: 'utensils', Coffee: 'coffee' },
  },
  {
    name: 'Housing',
    kind: 'expense',
    color: 'violet',
    icon: 'house',
    iconsByChildName: { Rent: 'key-round', Mortgage: 'house', Repairs: 'hammer', Garden: 'sprout' },
  },
  {
    name: 'Utilities',
    kind: 'expense',
    color: 'amber',
    icon: 'zap',
    iconsByChildName: { Electricity: 'zap', Heating: 'flame', Water: 'droplet', Internet: 'wifi', Phone: 'smartphone' },
  },
  {
    name: 'Transport',
    kind: 'expense',
    color: 'teal',
    icon: 'car',
    iconsByChildName: { Fuel: 'fuel', 'Car care': 'wrench', Transit: 'bus', Parking: 'square-parking' },
  },
  {
    name: 'Health',
    kind: 'expense',
    color: 'pink',
    icon: 'heart-pulse',
    iconsByChildName: { Doctor: 'stethoscope', Dentist: 'heart-pulse', Pharmacy: 'pill', Fitness: 'dumbbell' },
  },
  {
    name: 'Insurance',
    kind: 'expense',
    color: 'blue',
    icon: 'shield',
    iconsByChildName: {
      'Car insurance': 'car',
      'Home insurance': 'house',
      'Health insurance': 'heart-pulse',
      'Life insurance': 'shield',
    },
  },
  {
    name: 'Shopping',
    kind: 'expense',
    color: 'blue',
    icon: 'shopping-bag',
    iconsByChildName: { Household: 'sofa', Clothing: 'shirt', Electronics: 'laptop', 'Personal care': 'scissors' },
  },
  {
    name: 'Kids & pets',
    kind: 'expense',
    color: 'green',
    icon: 'users',
    iconsByChildName: { Childcare: 'baby', Education: 'graduation-cap', Pets: 'paw-print' },
  },
  {
    name: 'Leisure',
    kind: 'expense',
    color: 'violet',
    icon: 'ticket',
    iconsByChildName: { Entertainment: 'ticket', Subscriptions: 'tv', Hobbies: 'palette', Travel: 'plane' },
  },
  {
    name: 'Giving',
    kind: 'expense',
    color: 'pink',
    icon: 'gift',
    iconsByChildName: { Gifts: 'gift', Charity: 'hand-heart' },
  },
  {
    name: 'Taxes & fees',
    kind: 'expense',
    color: 'slate',
    icon: 'landmark',
    iconsByChildName: {
      'Income tax': 'landmark',
      'Property tax': 'house',
      'Bank fees': 'receipt',
      'Interest paid': 'percent',
    },
  },
  {
    name: 'Earnings',
    kind: 'income',
    color: 'green',
    icon: 'briefcase',
    iconsByChildName: { Salary: 'briefcase', Bonus: 'award', 'Self-employment': 'laptop' },
  },
  {
    name: 'Investments',
    kind: 'income',
    color: 'teal',
    icon: 'trending-up',
    iconsByChildName: { Interest: 'percent', Dividends: 'trending-up', 'Rental income': 'key-round' },
  },
  {
    name: 'Retirement',
    kind: 'income',
    color: 'blue',
    icon: 'piggy-bank',
    iconsByChildName: { Pension: 'piggy-bank', 'Social Security': 'landmark' },
  },
  {
    name: 'Other income',
    kind: 'income',
    color: 'amber',
    icon: 'banknote',
    iconsByChildName: { 'Gifts received': 'gift', 'Tax refund': 'landmark', Reimbursement: 'receipt' },
  },
];

export function createBuiltInCategories(generateId: () => string): Category[] {
  return BUILT_IN_PARENTS.flatMap(({ iconsByChildName, ...fields }) => {
    const parent = { ...fields, id: generateId(), parentId: null };
    const children = Object.entries(iconsByChildName).map(([name, icon]) => ({
      ...fields,
      id: generateId(),
      parentId: parent.id,
      name,
      icon,
    }));
    return [parent, ...children];
  });
}
