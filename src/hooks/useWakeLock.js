import { useEffect } from 'react';
import { useAdapters } from '../context/AdaptersContext';

function logWakeLockError(error) {
  console.warn('The wake lock failed', error);
}

export function useWakeLock(isEnabled) {
  const { wakeLock } = useAdapters();

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    wakeLock.acquireLock().catch(logWakeLockError);
    return () => {
      wakeLock.releaseLock().catch(logWakeLockError);
    };
  }, [wakeLock, isEnabled]);
}
