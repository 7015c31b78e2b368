import type { LucideIcon } from 'lucide-react-native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useState } from 'react';
import type { BiometricKind } from '../../platform/biometrics';
import { useServices } from '../../state/ServicesContext';

interface BiometricMethod {
  label: string;
  icon: LucideIcon;
}

const METHODS_BY_KIND: Record<BiometricKind, BiometricMethod> = {
  face_id: { label: 'Unlock with Face ID', icon: ScanFace },
  touch_id: { label: 'Unlock with Touch ID', icon: FingerprintPattern },
  fingerprint: { label: 'Unlock with fingerprint', icon: FingerprintPattern },
  face_or_fingerprint: { label: 'Unlock with face or fingerprint', icon: FingerprintPattern },
};

/** Returns null while it loads, and if the phone offers no biometric unlock. */
export function useBiometricMethod(): BiometricMethod | null {
  const { biometrics } = useServices();
  const [kind, setKind] = useState<BiometricKind | null>(null);
  useEffect(() => {
    biometrics.getEnrolledKind().then(setKind, () => setKind(null));
  }, [biometrics]);
  return kind === null ? null : METHODS_BY_KIND[kind];
}
