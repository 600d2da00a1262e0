import { StyleSheet } from 'react-native';
import { useStyles } from '../../context/PaletteContext';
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
  return (
    <LargeText variant="body" style={styles.body}>
      {children}
    </LargeText>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    title: { textAlign: 'center' },
    body: { color: palette.secondaryText, textAlign: 'center' },
  });
