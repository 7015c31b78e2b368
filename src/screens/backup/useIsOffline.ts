import { useEffect, useState } from 'react';
import { useServices } from '../../state/ServicesContext';

export function useIsOffline(): boolean {
  const { connectivity } = useServices();
  const [isOffline, setIsOffline] = useState(false);
  useEffect(() => {
    connectivity.isOffline().then(setIsOffline, () => setIsOffline(false));
    return connectivity.subscribe(setIsOffline);
  }, [connectivity]);
  return isOffline;
}
