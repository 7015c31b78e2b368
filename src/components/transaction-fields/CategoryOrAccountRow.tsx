import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import TagIcon from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { CategoryKind } from '../../domain/category';
import { useCategories } from '../../state/CategoriesProvider';
import { useAccount } from '../../state/useAccounts';
import { PickerRow } from '../../ui/PickerRow';
import { Tag } from '../../ui/Tag';
import { useDisclosure } from '../../ui/useDisclosure';
import { AccountSheet } from '../AccountSheet';
import { getCategoryAppearance, getSplitAppearance } from '../categoryAppearance';
import { CategorySheet } from '../CategorySheet';
import { SplitSheet } from './SplitSheet';
import { useTemplateForm } from './useTemplateForm';

/** The category or split of an expense or income, or the other account of a transfer. */
export function CategoryOrAccountRow(): ReactNode {
  const { control } = useTemplateForm();
  const kind = useWatch({ control, name: 'kind' });
  return kind === 'transfer' ? <PeerAccountRow /> : <CategoryRow kind={kind} />;
}

function PeerAccountRow(): ReactNode {
  const { control, changeValues } = useTemplateForm();
  const { field, fieldState } = useController({ control, name: 'peerAccountId' });
  const [accountId, direction] = useWatch({ control, name: ['accountId', 'direction'] });
  const peerAccount = useAccount(field.value);
  const sheet = useDisclosure();
  const label = direction === 'outflow' ? 'To account' : 'From account';
  return (
    <>
      <PickerRow
        icon={ArrowLeftRight}
        label={label}
        value={peerAccount?.name ?? ''}
        errorMessage={fieldState.error?.message}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <AccountSheet
          title={label}
          value={field.value}
          excludedAccountId={accountId}
          onChange={(peerAccountId) => changeValues({ peerAccountId })}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

function CategoryRow({ kind }: { kind: CategoryKind }): ReactNode {
  const { control, changeValues } = useTemplateForm();
  const { field, fieldState } = useController({ control, name: 'categoryId' });
  const splitCount = useWatch({ control, name: 'splits' }).length;
  const category = useCategories().findCategory(field.value);
  const sheet = useDisclosure();
  const appearance = splitCount > 0 ? getSplitAppearance(splitCount) : category && getCategoryAppearance(category);
  return (
    <>
      <PickerRow
        icon={TagIcon}
        label="Category"
        value={appearance?.label ?? ''}
        errorMessage={fieldState.error?.message}
        onPress={sheet.open}
      >
        {appearance && <Tag {...appearance} />}
      </PickerRow>
      {sheet.isOpen && splitCount > 0 && <SplitSheet kind={kind} onClose={sheet.close} />}
      {sheet.isOpen && splitCount === 0 && (
        <CategorySheet
          kind={kind}
          value={field.value}
          onChange={(categoryId) => changeValues({ categoryId, isCategoryPicked: true })}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
