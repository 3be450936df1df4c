import { useMemo, useRef, useState } from 'react';
import { AddButton } from '../../components/common/AddButton';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { SearchField } from '../../components/common/SearchField';
import { SectionHeading } from '../../components/common/SectionHeading';
import { Typography } from '../../components/common/Typography';
import { GlossarySheet } from '../../components/guide/GlossarySheet';
import { Screen } from '../../components/layout/Screen';
import { GroupedList } from '../../components/reference/GroupedList';
import { HighlightedText } from '../../components/reference/HighlightedText';
import { LetterSheet } from '../../components/reference/LetterSheet';
import { ListToolbar } from '../../components/reference/ListToolbar';
import { APP_IMAGES } from '../../content/appImages';
import { GLOSSARY_TERMS } from '../../content/glossary';
import { GLOSSARY_INDEX } from '../../content/search/glossaryIndex';
import { useSearchResults } from '../../hooks/useSearchResults';

export function GlossaryScreen({ navigation, route }) {
  const initialTermId = route.params?.termId;
  const [query, setQuery] = useState('');
  const [openTermId, setOpenTermId] = useState(initialTermId ?? null);
  const [isIndexOpen, setIsIndexOpen] = useState(false);
  const listRef = useRef(null);
  const results = useSearchResults(GLOSSARY_INDEX, query);
  const groups = useMemo(
    () =>
      results
        ? [{ key: 'Closest matches', records: results }]
        : groupTermsByLetter(),
    [results],
  );

  function jumpToLetter(letter) {
    setIsIndexOpen(false);
    listRef.current.scrollToGroup(letter);
  }

  function renderSheet() {
    if (openTermId) {
      return (
        <GlossarySheet
          termId={openTermId}
          onClose={() => setOpenTermId(null)}
        />
      );
    }
    return (
      isIndexOpen && (
        <LetterSheet
          letters={groups.map(({ key }) => key)}
          onSelect={jumpToLetter}
          onClose={() => setIsIndexOpen(false)}
        />
      )
    );
  }

  const renderHeading = ({ key }) =>
    results ? (
      <SectionHeading>{key}</SectionHeading>
    ) : (
      <Typography role="heading" variant="subtitle" color="primary">
        {key}
      </Typography>
    );

  return (
    <Screen title="Glossary" overlay={renderSheet()}>
      <ListToolbar>
        <SearchField
          label="Search the glossary"
          placeholder={`Search ${GLOSSARY_TERMS.length} terms`}
          value={query}
          onChangeText={setQuery}
        />
      </ListToolbar>
      <GroupedList
        ref={listRef}
        hasAddButton
        groups={groups}
        filterKey={query}
        initialRecordKey={initialTermId}
        renderHeading={renderHeading}
        renderRecord={entry => (
          <TermRow entry={entry} onPress={() => setOpenTermId(entry.id)} />
        )}
        ListEmptyComponent={
          <EmptyState
            image={APP_IMAGES.emptySearch}
            title="No term matches"
            message="The guide may still cover it."
            action={{
              label: 'Search everything',
              icon: 'magnify',
              onPress: () => navigation.navigate('Search', { query }),
            }}
          />
        }
      />
      {!results && (
        <AddButton
          icon="sort-alphabetical-variant"
          label="Jump to a letter"
          onPress={() => setIsIndexOpen(true)}
        />
      )}
    </Screen>
  );
}

function TermRow({ entry: { title, text, matchedTerms }, onPress }) {
  return (
    <ListRow
      title={<HighlightedText text={title} matchedTerms={matchedTerms} />}
      onPress={onPress}
    >
      <Typography variant="caption" color="onSurfaceVariant" numberOfLines={2}>
        <HighlightedText text={text} matchedTerms={matchedTerms} />
      </Typography>
    </ListRow>
  );
}

/** Returns the terms in the shape of search results. Terms that start with a digit go under "#". */
function groupTermsByLetter() {
  const recordsByLetter = new Map();
  for (const { id, term, definition } of GLOSSARY_TERMS) {
    const letter = /^\d/.test(term) ? '#' : term[0].toUpperCase();
    recordsByLetter.set(letter, [
      ...(recordsByLetter.get(letter) ?? []),
      { id, title: term, text: definition, matchedTerms: [] },
    ]);
  }
  return [...recordsByLetter].map(([key, records]) => ({ key, records }));
}
