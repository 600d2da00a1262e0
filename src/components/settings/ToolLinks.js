import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { helpStrings } from '../../constants/helpStrings';
import { phrases, searchStrings } from '../../constants/strings';
import { usePalette } from '../../context/PaletteContext';
import { useObjectSearch } from '../../hooks/useObjectSearch';
import { ListCard } from '../common/Card';
import { PressableCardRow } from '../common/CardRow';

export function ToolLinks() {
  const navigation = useNavigation();
  const palette = usePalette();
  const { targetName, actionLabel, toggleSearch } = useObjectSearch();
  const chevron = <ChevronRight color={palette.secondaryText} />;

  return (
    <ListCard>
      <PressableCardRow
        icon={ScanSearch}
        title={actionLabel}
        description={
          targetName
            ? phrases.formatSearchTarget(targetName)
            : searchStrings.description
        }
        onPress={toggleSearch}
      >
        {targetName ? <CircleStop color={palette.danger} size={28} /> : chevron}
      </PressableCardRow>
      <PressableCardRow
        icon={CircleQuestionMark}
        title={helpStrings.title}
        description={helpStrings.description}
        onPress={() => navigation.navigate('Help')}
      >
        {chevron}
      </PressableCardRow>
    </ListCard>
  );
}
