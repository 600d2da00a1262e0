import { Image, StyleSheet, Text, View } from 'react-native';
import markImage from '../../assets/mark.png';
import { commonStrings } from '../../constants/strings';
import { useStyles } from '../../context/PaletteContext';
import { typography } from '../../theme/typography';

export function BrandMark({ isCompact }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.brand, isCompact && styles.compactBrand]}>
      <Image
        source={markImage}
        style={isCompact ? styles.compactImage : styles.image}
      />
      <Text aria-label={commonStrings.appName} style={styles.name}>
        {commonStrings.appName}
      </Text>
    </View>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    brand: { alignItems: 'center', gap: 12 },
    compactBrand: { flexDirection: 'row' },
    image: { height: 80, width: 80 },
    compactImage: { height: 32, width: 32 },
    name: { ...typography.sectionLabel, color: palette.accent },
  });
