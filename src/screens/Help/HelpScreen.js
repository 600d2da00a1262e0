import PersonStanding from 'lucide-react-native/icons/person-standing';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Cpu from 'lucide-react-native/icons/cpu';
import Hand from 'lucide-react-native/icons/hand';
import Pointer from 'lucide-react-native/icons/pointer';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ListCard } from '../../components/common/Card';
import { CardRow } from '../../components/common/CardRow';
import { Section } from '../../components/common/Section';
import { StackScreenLayout } from '../../components/common/StackScreenLayout';
import { KnownObjects } from '../../components/help/KnownObjects';
import { helpStrings } from '../../constants/helpStrings';

export function HelpScreen() {
  return (
    <StackScreenLayout title={helpStrings.title}>
      <Section title={helpStrings.gesturesSection}>
        <ListCard>
          <CardRow icon={Pointer} {...helpStrings.doubleTap} />
          <CardRow icon={Hand} {...helpStrings.longPress} />
          <CardRow icon={PersonStanding} {...helpStrings.screenReader} />
        </ListCard>
      </Section>
      <Section title={helpStrings.limitsSection}>
        <ListCard>
          <CardRow
            icon={TriangleAlert}
            tone="notice"
            {...helpStrings.mobility}
          />
          <CardRow icon={CircleAlert} tone="notice" {...helpStrings.mistakes} />
        </ListCard>
      </Section>
      <Section title={helpStrings.aboutSection}>
        <ListCard>
          <CardRow icon={ShieldCheck} {...helpStrings.privacy} />
          <CardRow icon={Cpu} {...helpStrings.model} />
        </ListCard>
      </Section>
      <KnownObjects />
    </StackScreenLayout>
  );
}
