import { LABEL_MAP } from '../../constants/labelMap';
import { EVERYDAY_LABELS, SEARCH_SYNONYMS } from '../../constants/searchTerms';

function splitWords(text) {
  return text.toLowerCase().match(/[^\s.,-]+/g) ?? [];
}

// The English class covers loanwords such as "mouse" and "keyboard".
function isMatch(label, queryWords) {
  const nameWords = splitWords(
    `${LABEL_MAP[label]} ${label} ${SEARCH_SYNONYMS[label] ?? ''}`,
  );
  return queryWords.every(queryWord =>
    nameWords.some(nameWord => nameWord.startsWith(queryWord)),
  );
}

/** The classes that match `query`: everyday ones, and the others by name. */
export function findSearchTargets(query) {
  const queryWords = splitWords(query);
  const matchingLabels = Object.keys(LABEL_MAP).filter(label =>
    isMatch(label, queryWords),
  );
  return {
    everydayLabels: EVERYDAY_LABELS.filter(label =>
      matchingLabels.includes(label),
    ),
    otherLabels: matchingLabels
      .filter(label => !EVERYDAY_LABELS.includes(label))
      .sort((a, b) => (LABEL_MAP[a] < LABEL_MAP[b] ? -1 : 1)),
    matchCount: matchingLabels.length,
  };
}
