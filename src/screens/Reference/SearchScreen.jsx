import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { SearchField } from '../../components/common/SearchField';
import { SectionHeading } from '../../components/common/SectionHeading';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { GroupedList } from '../../components/reference/GroupedList';
import { RoadsideLinks } from '../../components/reference/RoadsideLinks';
import { SearchResultRow } from '../../components/reference/SearchResultRow';
import {
  RESULT_TYPES,
  groupResults,
} from '../../components/reference/searchResultTypes';
import { SearchSuggestions } from '../../components/reference/SearchSuggestions';
import { SPACING } from '../../config/layout';
import { APP_IMAGES } from '../../content/appImages';
import { CONTENT_INDEX } from '../../content/search/searchContent';
import { useSearchResults } from '../../hooks/useSearchResults';

const getResultKey = ({ type, id }) => `${type}:${id}`;

export function SearchScreen({ route }) {
  const [query, setQuery] = useState(route.params?.query ?? '');
  const deferredQuery = useDeferredValue(query);

  return (
    <Screen
      headerContent={
        <View style={styles.field}>
          <SearchField
            autoFocus={!route.params?.query}
            label="Search"
            placeholder="A word or a question"
            value={query}
            onChangeText={setQuery}
          />
        </View>
      }
    >
      <SearchResults query={deferredQuery} onQueryChange={setQuery} />
    </Screen>
  );
}

/** Memoized, so that a keystroke updates the field before the results render. */
const SearchResults = memo(function SearchResultsContent({
  query,
  onQueryChange,
}) {
  const navigation = useNavigation();
  const results = useSearchResults(CONTENT_INDEX, query);

  function openResult({ type, id }) {
    Keyboard.dismiss();
    navigation.navigate(...RESULT_TYPES[type].getRoute(id));
  }

  function searchSuggestion(suggestedQuery) {
    Keyboard.dismiss();
    onQueryChange(suggestedQuery);
  }

  return results?.length > 0 ? (
    <GroupedList
      groups={groupResults(results)}
      filterKey={query}
      getRecordKey={getResultKey}
      renderHeading={({ key }) => <SectionHeading>{key}</SectionHeading>}
      renderRecord={result => (
        <SearchResultRow result={result} onPress={() => openResult(result)} />
      )}
    />
  ) : (
    <ScrollBody keyboardDismissMode="on-drag">
      {results && (
        <EmptyState
          image={APP_IMAGES.emptySearch}
          title="No matches"
          message="Try another word, or describe what you see, such as “red battery.”"
        />
      )}
      <SearchSuggestions onSelect={searchSuggestion} />
      <RoadsideLinks />
    </ScrollBody>
  );
});

const styles = StyleSheet.create({
  field: { flex: 1, marginRight: SPACING.md },
});
