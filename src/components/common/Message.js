import { StyleSheet, Text } from 'react-native';
import { useStyles } from '../../context/PaletteContext';
import { typography } from '../../theme/typography';
import { LargeText } from './LargeText';

export function MessageTitle({ variant = 'title', ...textProps }) {
  const styles = useStyles(createStyles);
  return (
    <LargeText
      accessibilityRole="header"
      variant={variant}
      style={styles.title}
      {...textProps}
    />
  );
}

export function MessageBody({ children }) {
  const styles = useStyles(createStyles);
  return <Text style={styles.body}>{children}</Text>;
}

const createStyles = palette =>
  StyleSheet.create({
    title: { textAlign: 'center' },
    body: {
      ...typography.body,
      color: palette.secondaryText,
      textAlign: 'center',
    },
  });
