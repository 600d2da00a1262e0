import { useState } from 'react';
import { StackScreenLayout } from '../../components/common/StackScreenLayout';
import { NoMatchMessage } from '../../components/search/NoMatchMessage';
import { SearchField } from '../../components/search/SearchField';
import { TargetSection } from '../../components/search/TargetSection';
import { searchStrings } from '../../constants/strings';
import { useAdapters } from '../../context/AdaptersContext';
import { useServices } from '../../context/ServicesContext';
import { findSearchTargets } from '../../services/search/findSearchTargets';

export function ObjectSearchScreen({ navigation }) {
  const { accessibility } = useAdapters();
  const { scanner } = useServices();
  const [query, setQuery] = useState('');
  const { everydayLabels, otherLabels, matchCount } = findSearchTargets(query);

  function handleQueryChange(newQuery) {
    setQuery(newQuery);
    const newMatchCount = findSearchTargets(newQuery).matchCount;
    if (newMatchCount !== matchCount) {
      accessibility.announceText(searchStrings.formatMatchCount(newMatchCount));
    }
  }

  function handleSelect(label) {
    scanner.startSearch(label);
    navigation.popTo('Camera');
  }

  return (
    <StackScreenLayout
      title={searchStrings.title}
      headerAccessory={
        <SearchField value={query} onChange={handleQueryChange} />
      }
    >
      <TargetSection
        title={searchStrings.everydaySection}
        labels={everydayLabels}
        onSelect={handleSelect}
      />
      <TargetSection
        title={searchStrings.otherSection}
        labels={otherLabels}
        onSelect={handleSelect}
      />
      {matchCount === 0 && <NoMatchMessage />}
    </StackScreenLayout>
  );
}
