import { useEffect, useState } from 'react';
import { useAdapters } from '../context/AdaptersContext';

export function useLenses() {
  const { camera } = useAdapters();
  const [lenses, setLenses] = useState(camera.getLenses);

  useEffect(
    () => camera.subscribeToLenses(() => setLenses(camera.getLenses())),
    [camera],
  );

  return lenses;
}
