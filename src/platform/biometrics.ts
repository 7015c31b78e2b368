import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

export type BiometricKind = 'face_id' | 'touch_id' | 'fingerprint' | 'face_or_fingerprint';

export interface Biometrics {
  /** Resolves to null if the phone has no strong biometric enrolled. */
  getEnrolledKind(): Promise<BiometricKind | null>;
  /** Shows the system prompt. Resolves to false if the user cancels or is not recognized. */
  authenticate(): Promise<boolean>;
}

export const deviceBiometrics: Biometrics = {
  async getEnrolledKind() {
    if ((await getEnrolledLevelAsync()) !== SecurityLevel.BIOMETRIC_STRONG) return null;
    const hasFaceSensor = (await supportedAuthenticationTypesAsync()).includes(AuthenticationType.FACIAL_RECOGNITION);
    if (Platform.OS === 'ios') return hasFaceSensor ? 'face_id' : 'touch_id';
    // Android lists its sensors, but not which of them is enrolled.
    return hasFaceSensor ? 'face_or_fingerprint' : 'fingerprint';
  },
  async authenticate() {
    const { success } = await authenticateAsync({
      promptMessage: 'Unlock Check Register',
      cancelLabel: 'Cancel',
      // The phone's own passcode must not open the app. An empty fallbackLabel hides its button on iOS.
      disableDeviceFallback: true,
      fallbackLabel: '',
      biometricsSecurityLevel: 'strong',
    });
    return success;
  },
};
