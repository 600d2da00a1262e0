import { createContext, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { palettes } from '../theme/palettes';

// Dark is the default: only a screen inside the provider follows the system.
const PaletteContext = createContext(palettes.dark);

export function SystemPaletteProvider({ children }) {
  const palette = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export function usePalette() {
  return useContext(PaletteContext);
}

export function useStyles(createStyles) {
  const palette = usePalette();
  return useMemo(() => createStyles(palette), [createStyles, palette]);
}
