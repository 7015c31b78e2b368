import { createContext, useEffect, useState, type ReactNode } from 'react';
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

const KeypadContext = createContext<{ isKeypadVisible: boolean; hideKeypad: () => void } | null>(null);

/** Returns a function that hides the keypad until the user taps the amount. */
export function useHideKeypad(): () => void {
  return useRequiredContext(KeypadContext, 'KeypadContext').hideKeypad;
}

export function useIsKeypadVisible(): boolean {
  return useRequiredContext(KeypadContext, 'KeypadContext').isKeypadVisible;
}

interface TemplateFormLayoutProps {
  /** Shown where large text moves the kind control out of the header. */
  title: string;
  menuButton: ReactNode;
  /** Save, and anything that stays in view above it. */
  footer: ReactNode;
  isKeypadInitiallyVisible?: boolean;
  children: ReactNode;
}

/** The frame of a form whose values extend TemplateFormValues: kind, amount, scrolling fields, keypad and Save. */
export function TemplateFormLayout({
  title,
  menuButton,
  footer,
  isKeypadInitiallyVisible = true,
  children,
}: TemplateFormLayoutProps): ReactNode {
  const { isLargeText } = useTheme();
  const [isKeypadVisible, setIsKeypadVisible] = useState(isKeypadInitiallyVisible);
  const keypad = { isKeypadVisible, hideKeypad: () => setIsKeypadVisible(false) };
  const { hideSnackbar } = useSnackbar();
  // A snackbar from the previous screen would cover the keypad.
  useEffect(() => hideSnackbar(), [hideSnackbar]);

  function showKeypad(): void {
    Keyboard.dismiss();
    setIsKeypadVisible(true);
  }

  return (
    <KeypadContext value={keypad}>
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
            {footer}
          </Footer>
        </Screen>
      </FormExitProvider>
    </KeypadContext>
  );
}
