import { useEffect, type ReactNode } from 'react';
import { useServices } from '../../state/ServicesContext';
import { useSettings } from '../../state/SettingsProvider';
import { useTheme } from '../../ui/theme/useTheme';

/** Applies the theme to the parts of the window that the system draws. */
export function NativeAppearanceTask(): ReactNode {
  const { nativeAppearance } = useServices();
  const { scheme, colors } = useTheme();
  // An override also changes useColorScheme, so a theme that follows the system must not set one.
  const nativeScheme = useSettings().themeId === null ? 'auto' : scheme;
  useEffect(() => {
    nativeAppearance.setColorScheme(nativeScheme);
    nativeAppearance.setBackgroundColor(colors.background);
  }, [nativeAppearance, nativeScheme, colors.background]);
  return null;
}
