import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment } from 'react';
import { LABEL_MAP } from '../../constants/labelMap';
import { usePalette } from '../../context/PaletteContext';
import { Card, CardDivider } from '../common/Card';
import { PressableCardRow } from '../common/CardRow';
import { Section } from '../common/Section';
import { TARGET_ICONS } from './targetIcons';

export function TargetSection({ title, labels, onSelect }) {
  const palette = usePalette();
  if (labels.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <Card>
        {labels.map((label, index) => (
          <Fragment key={label}>
            {index > 0 && <CardDivider />}
            <PressableCardRow
              icon={TARGET_ICONS[label]}
              title={LABEL_MAP[label]}
              onPress={() => onSelect(label)}
            >
              <ChevronRight color={palette.secondaryText} />
            </PressableCardRow>
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
