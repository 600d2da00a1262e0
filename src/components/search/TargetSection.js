import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { LABEL_MAP } from '../../constants/labelMap';
import { usePalette } from '../../context/PaletteContext';
import { ListCard } from '../common/Card';
import { PressableCardRow } from '../common/CardRow';
import { getObjectIcon } from '../common/objectIcons';
import { Section } from '../common/Section';

export function TargetSection({ title, labels, onSelect }) {
  const palette = usePalette();
  if (labels.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <ListCard>
        {labels.map(label => (
          <PressableCardRow
            key={label}
            icon={getObjectIcon(label)}
            title={LABEL_MAP[label]}
            onPress={() => onSelect(label)}
          >
            <ChevronRight color={palette.secondaryText} />
          </PressableCardRow>
        ))}
      </ListCard>
    </Section>
  );
}
