import { useEffect, useRef } from 'react';
import { useAdapters } from '../context/AdaptersContext';

// A screen reader moves its focus itself at the end of a transition.
const FOCUS_DELAY_MS = 500;

/** Returns a ref whose element takes focus each time `shouldFocus` turns true. */
export function useScreenReaderFocus(shouldFocus) {
  const { accessibility } = useAdapters();
  const elementRef = useRef(null);

  useEffect(() => {
    if (!shouldFocus) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => accessibility.focusElement(elementRef.current),
      FOCUS_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [accessibility, shouldFocus]);

  return elementRef;
}
