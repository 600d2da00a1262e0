import { useNavigation } from '@react-navigation/native';
import { LABEL_MAP } from '../constants/labelMap';
import { searchStrings } from '../constants/strings';
import { useServices } from '../context/ServicesContext';
import { useStoreField } from './useStore';

/** The one control that starts a search, or ends the current one. */
export function useObjectSearch() {
  const navigation = useNavigation();
  const { scanner } = useServices();
  const targetLabel = useStoreField(scanner, 'targetLabel');

  if (targetLabel === null) {
    return {
      targetName: null,
      actionLabel: searchStrings.title,
      toggleSearch: () => navigation.navigate('ObjectSearch'),
    };
  }
  return {
    targetName: LABEL_MAP[targetLabel],
    actionLabel: searchStrings.stop,
    toggleSearch: scanner.stopSearch,
  };
}
