import { createContext, useContext } from 'react';
import { Text } from 'react-native';

import { splitAtMatches } from '../../domain/search/highlights';
import { createThemedStyles } from '../../ui/theme';
import { RADII } from '../../ui/tokens';

/** Holds the phrases of the active search. */
export const SearchPhrasesContext = createContext([]);

/** Renders `text` inside a Text, and marks the words that match the active search. */
export function Highlights({ text }) {
  const styles = useStyles();
  const phrases = useContext(SearchPhrasesContext);
  if (phrases.length === 0) return text;
  return splitAtMatches(text, phrases).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} testID="search-match" style={styles.match}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const useStyles = createThemedStyles((colors) => ({
  match: { color: colors.warningText, backgroundColor: colors.warningSurface, borderRadius: RADII.xs },
}));
