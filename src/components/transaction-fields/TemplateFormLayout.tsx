import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Box } from '../../ui/Box';
import { Footer } from '../../ui/Footer';
import { useSnackbar } from '../../ui/overlays/SnackbarProvider';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScrollContent } from '../../ui/ScrollContent';
import { useTheme } from '../../ui/theme/useTheme';
import { useRequiredContext } from '../../ui/useRequiredContext';
import { AmountDisplay } from './AmountDisplay';
import { AmountKeypad } from './AmountKeypad';
import { FormExitProvider } from './FormExitProvider';
import { KindControl } from './KindControl';

const HideKeypadContext = createContext<(() => void) | null>(null);

/** Returns a function that hides the keypad until the user taps the amount. */
export function useHideKeypad(): () => void {
  return useRequiredContext(HideKeypadContext, 'HideKeypadContext');
}

interface TemplateFormLayoutProps {
  /** Shown where large text moves the kind control out of the header. */
  title: string;
  menuButton: ReactNode;
  saveButton: ReactNode;
  isKeypadInitiallyVisible?: boolean;
  children: ReactNode;
}

/** The frame of a form whose values extend TemplateFormValues: kind, amount, scrolling fields, keypad and Save. */
export function TemplateFormLayout({
  title,
  menuButton,
  saveButton,
  isKeypadInitiallyVisible = true,
  children,
}: TemplateFormLayoutProps): ReactNode {
  const { isLargeText } = useTheme();
  const [isKeypadVisible, setIsKeypadVisible] = useState(isKeypadInitiallyVisible);
  const hideKeypad = useCallback(() => setIsKeypadVisible(false), []);
  const { hideSnackbar } = useSnackbar();
  // A snackbar from the previous screen would cover the keypad.
  useEffect(() => hideSnackbar(), [hideSnackbar]);

  function showKeypad(): void {
    Keyboard.dismiss();
    setIsKeypadVisible(true);
  }

  return (
    <HideKeypadContext value={hideKeypad}>
      <FormExitProvider>
        <Screen>
          <ScreenHeader title={isLargeText ? title : <KindControl />} exitKind="close" action={menuButton} />
          <AmountDisplay isActive={isKeypadVisible} onPress={showKeypad} />
          <ScrollContent>
            <Box gap="xs">
              {isLargeText && <KindControl />}
              {children}
            </Box>
          </ScrollContent>
          <Footer>
            {isKeypadVisible && <AmountKeypad />}
            {saveButton}
          </Footer>
        </Screen>
      </FormExitProvider>
    </HideKeypadContext>
  );
}
