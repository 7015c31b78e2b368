import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import type { Account } from '../../domain/account';
import { Box } from '../../ui/Box';
import { Chip } from '../../ui/Chip';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SearchField } from '../../ui/SearchField';
import { useBackButton } from '../../ui/useBackButton';

export interface RegisterSearch {
  text: string;
  isUnclearedOnly: boolean;
}

export const EMPTY_SEARCH: RegisterSearch = { text: '', isUnclearedOnly: false };

interface RegisterSearchBarProps {
  account: Account;
  search: RegisterSearch;
  onChange: (search: RegisterSearch) => void;
  onClose: () => void;
}

export function RegisterSearchBar({ account, search, onChange, onClose }: RegisterSearchBarProps): ReactNode {
  const { text, isUnclearedOnly } = search;
  useBackButton(onClose);
  return (
    <>
      <ScreenHeader title={account.name} exitKind="close" onExit={onClose} />
      <Box gap="xs" paddingHorizontal="l">
        <SearchField
          label="Search"
          placeholder="Payee, memo, amount or check"
          autoFocus={!isUnclearedOnly}
          value={text}
          onChangeText={(nextText) => onChange({ text: nextText, isUnclearedOnly })}
        />
        <Box flexDirection="row">
          <Chip
            role="checkbox"
            label="Not cleared"
            icon={isUnclearedOnly ? CircleCheck : Circle}
            isHighlighted={isUnclearedOnly}
            onPress={() => onChange({ text, isUnclearedOnly: !isUnclearedOnly })}
          />
        </Box>
      </Box>
    </>
  );
}
