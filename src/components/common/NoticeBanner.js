import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, Text } from 'react-native';
import { useStyles } from '../../context/PaletteContext';
import { typography } from '../../theme/typography';
import { Banner } from './Banner';

export function NoticeBanner({ text }) {
  const styles = useStyles(createStyles);
  return (
    <Banner icon={TriangleAlert} tone="notice">
      <Text style={styles.text}>{text}</Text>
    </Banner>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    text: { ...typography.description, color: palette.text, fontWeight: '600' },
  });
