import { useEffect } from 'react';
import { useAdapters } from '../context/AdaptersContext';
import { useServices } from '../context/ServicesContext';
import { useStore } from './useStore';

/** Runs the scanner while `isScreenActive`, and returns its state. */
export function useScanner(isScreenActive) {
  const { backButton } = useAdapters();
  const { scanner } = useServices();
  const state = useStore(scanner);
  const isSearching = isScreenActive && state.targetLabel !== null;

  useEffect(() => {
    scanner.setScreenActive(isScreenActive);
    return () => scanner.setScreenActive(false);
  }, [scanner, isScreenActive]);

  useEffect(() => {
    if (!isSearching) {
      return undefined;
    }
    return backButton.subscribeToPress(scanner.stopSearch);
  }, [backButton, scanner, isSearching]);

  // A dead scan loop would be silent. The error boundary speaks.
  if (state.fatalError) {
    throw state.fatalError;
  }
  return state;
}
