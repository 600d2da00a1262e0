import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, Text, View } from 'react-native';
import { version } from '../../../package.json';
import { settingsStrings } from '../../constants/strings';
import { usePalette, useStyles } from '../../context/PaletteContext';
import { typography } from '../../theme/typography';

export function SettingsFooter() {
  const palette = usePalette();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.footer}>
      <ShieldCheck color={palette.accent} />
      <Text style={styles.text}>{settingsStrings.privacy}</Text>
      <Text style={styles.text}>{settingsStrings.formatVersion(version)}</Text>
    </View>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    footer: { alignItems: 'center', gap: 4 },
    text: {
      ...typography.description,
      color: palette.secondaryText,
      textAlign: 'center',
    },
  });
