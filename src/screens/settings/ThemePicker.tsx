import type { ReactNode } from 'react';
import { THEME_IDS, type ThemeId } from '../../domain/settings';
import { updateSettings } from '../../ledger/settings';
import { useSettings } from '../../state/SettingsProvider';
import { useLedgerMutation } from '../../state/useLedgerMutation';
import { Box } from '../../ui/Box';
import { RowGroup } from '../../ui/RowGroup';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { PALETTES } from '../../ui/theme/palettes';
import { useTheme } from '../../ui/theme/useTheme';
import { Touchable } from '../../ui/Touchable';

const THEME_NAMES: Record<ThemeId, string> = {
  paper: 'Paper',
  sky: 'Sky',
  plum: 'Plum',
  midnight: 'Midnight',
  graphite: 'Graphite',
};

export function ThemePicker(): ReactNode {
  const activeThemeId = useTheme().id;
  const isAutomatic = useSettings().themeId === null;
  const { mutate: changeSettings } = useLedgerMutation(updateSettings);
  return (
    <RowGroup>
      <Box
        role="radiogroup"
        aria-label="Theme"
        flexDirection="row"
        flexWrap="wrap"
        justifyContent="center"
        rowGap="s"
        paddingHorizontal="s"
        paddingVertical="m"
      >
        {THEME_IDS.map((themeId) => (
          <ThemeOption
            key={themeId}
            themeId={themeId}
            isSelected={themeId === activeThemeId}
            onPress={() => changeSettings({ themeId })}
          />
        ))}
      </Box>
      <SwitchRow
        title="Match phone’s appearance"
        isOn={isAutomatic}
        onChange={(isOn) => changeSettings({ themeId: isOn ? null : activeThemeId })}
      />
    </RowGroup>
  );
}

interface ThemeOptionProps {
  themeId: ThemeId;
  isSelected: boolean;
  onPress: () => void;
}

function ThemeOption({ themeId, isSelected, onPress }: ThemeOptionProps): ReactNode {
  const { background, separator, accent, surface } = PALETTES[themeId];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      flexGrow={1}
      minWidth="20%"
      alignItems="center"
      gap="xxs"
    >
      <Box padding="xxs" borderRadius="control" borderWidth={2} borderColor={isSelected ? 'accent' : 'transparent'}>
        <Box
          width={46}
          gap="xs"
          padding="xs"
          borderRadius="tile"
          borderWidth={1}
          style={{ backgroundColor: background, borderColor: separator }}
        >
          <Box height={16} borderRadius="small" style={{ backgroundColor: accent }} />
          <Box height={12} borderRadius="small" style={{ backgroundColor: surface }} />
          <Box height={12} borderRadius="small" style={{ backgroundColor: surface }} />
        </Box>
      </Box>
      <Text variant="tabLabel" color={isSelected ? 'accent' : 'textSecondary'}>
        {THEME_NAMES[themeId]}
      </Text>
    </Touchable>
  );
}
