import type { BiometricKind, Biometrics } from '../src/platform/biometrics';

export class FakeBiometrics implements Biometrics {
  enrolledKind: BiometricKind | null = 'face_id';
  isRecognized = true;
  promptCount = 0;

  async getEnrolledKind() {
    return this.enrolledKind;
  }

  async authenticate() {
    this.promptCount++;
    return this.isRecognized;
  }
}
