import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { foldForSearch, normalizeName } from '../../domain/text';
import { Box } from '../Box';
import { Button, type ButtonVariant } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { Overlay } from './Overlay';

export interface DialogButton {
  label: string;
  variant: ButtonVariant;
}

export interface DialogContent {
  title: string;
  message: string;
  buttons: readonly DialogButton[];
  /** Null leaves out the cancel button. */
  cancelLabel?: string | null;
  /** The buttons stay disabled until the user types this, in any letter case. */
  requiredText?: string;
}

interface DialogProps extends DialogContent {
  /** buttonIndex is null if the dialog was cancelled. */
  onClose: (buttonIndex: number | null) => void;
}

export function Dialog({
  title,
  message,
  buttons,
  cancelLabel = 'Cancel',
  requiredText,
  onClose,
}: DialogProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const [typedText, setTypedText] = useState('');
  const isConfirmed =
    requiredText === undefined || foldForSearch(normalizeName(typedText)) === foldForSearch(requiredText);
  return (
    <Overlay label={title} onDismiss={() => onClose(null)}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Card
          width="100%"
          maxWidth={360}
          flexShrink={1}
          borderWidth={1}
          borderColor="separator"
          style={{ marginTop: top, marginBottom: bottom }}
        >
          <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
            <Box gap="l" padding="xl" paddingBottom="l">
              <Box gap="s">
                <Text role="heading" variant="subtitle">
                  {title}
                </Text>
                <Text variant="paragraph" color="textSecondary">
                  {message}
                </Text>
              </Box>
              {requiredText !== undefined && (
                <TextField
                  isOnSurface
                  label={`Type “${requiredText}” to confirm`}
                  value={typedText}
                  onChangeText={setTypedText}
                  autoCapitalize="none"
                  autoCorrect={false}
                />
              )}
              <Box gap="s">
                {buttons.map((button, buttonIndex) => (
                  <Button
                    key={button.label}
                    label={button.label}
                    variant={button.variant}
                    isDisabled={!isConfirmed}
                    onPress={() => onClose(buttonIndex)}
                  />
                ))}
                {cancelLabel !== null && <Button label={cancelLabel} variant="plain" onPress={() => onClose(null)} />}
              </Box>
            </Box>
          </ScrollView>
        </Card>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 24,
    pointerEvents: 'box-none',
  },
});
