import { helpStrings } from '../../constants/helpStrings';
import { LABEL_MAP } from '../../constants/labelMap';
import { OBJECT_CATEGORIES } from '../../constants/objectCategories';
import { ListCard } from '../common/Card';
import { CardRow } from '../common/CardRow';
import { CATEGORY_ICONS } from '../common/objectIcons';
import { Section } from '../common/Section';

export function KnownObjects() {
  const objectCount = Object.keys(LABEL_MAP).length;
  return (
    <Section title={helpStrings.formatObjectsSection(objectCount)}>
      <ListCard>
        {Object.entries(OBJECT_CATEGORIES).map(([name, { title, labels }]) => (
          <CardRow
            key={name}
            icon={CATEGORY_ICONS[name]}
            title={title}
            description={labels.map(label => LABEL_MAP[label]).join(', ')}
          />
        ))}
      </ListCard>
    </Section>
  );
}
