import { useAdapters } from '../context/AdaptersContext';

const LARGE_FONT_SCALE = 1.4;

export function useFontScale() {
  const { useFontScale: useSystemFontScale } = useAdapters().accessibility;
  return useSystemFontScale();
}

/** With large text, layouts stack and drop decorative icons to make room. */
export function useHasLargeText() {
  return useFontScale() >= LARGE_FONT_SCALE;
}
