import { StyleSheet, Text } from 'react-native';
import { helpStrings } from '../../constants/helpStrings';
import { LABEL_MAP } from '../../constants/labelMap';
import { useStyles } from '../../context/PaletteContext';
import { GUTTER } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import { Card } from '../common/Card';
import { Section } from '../common/Section';

const OBJECT_NAMES = Object.values(LABEL_MAP).sort();

// One paragraph, so that a screen reader skips the list in one swipe.
export function KnownObjects() {
  const styles = useStyles(createStyles);
  return (
    <Section title={helpStrings.formatObjectsSection(OBJECT_NAMES.length)}>
      <Card>
        <Text style={styles.names}>{OBJECT_NAMES.join(', ')}</Text>
      </Card>
    </Section>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    names: {
      ...typography.description,
      color: palette.text,
      lineHeight: 26,
      padding: GUTTER,
    },
  });
