import QrCode from 'lucide-react-native/icons/qr-code';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, Text, View } from 'react-native';
import { permissionStrings } from '../../constants/strings';
import { useStyles } from '../../context/PaletteContext';
import { radii } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import { IconTile } from '../common/IconTile';

const FEATURES = [
  { icon: ScanSearch, text: permissionStrings.objectsFeature },
  { icon: QrCode, text: permissionStrings.qrFeature },
  { icon: WifiOff, text: permissionStrings.offlineFeature },
];

export function FeatureList() {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.list}>
      {FEATURES.map(({ icon, text }) => (
        <View key={text} accessible style={styles.feature}>
          <IconTile icon={icon} />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    list: { gap: 8, marginTop: 'auto' },
    feature: {
      alignItems: 'center',
      backgroundColor: palette.surface,
      borderRadius: radii.control,
      flexDirection: 'row',
      gap: 12,
      paddingHorizontal: 12,
      paddingVertical: 8,
    },
    text: { ...typography.description, color: palette.text, flex: 1 },
  });
