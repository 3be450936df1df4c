import { useState } from 'react';
import { findTerm } from '../../content/glossary';
import { Chip, ChipRow } from '../common/Chip';
import { Sheet } from '../common/Sheet';
import { ReaderText } from './ReaderText';

/** The definition of a term. `termId` is read on mount; a related term replaces it in place. */
export function GlossarySheet({ termId, onClose }) {
  const [shownTermId, setShownTermId] = useState(termId);
  const { term, definition, relatedIds } = findTerm(shownTermId);

  return (
    <Sheet overline="Glossary" title={term} onClose={onClose}>
      <ReaderText aria-live="polite">{definition}</ReaderText>
      <ChipRow role="group" aria-label="Related terms">
        {relatedIds.map(relatedId => (
          <Chip
            key={relatedId}
            label={findTerm(relatedId).term}
            onPress={() => setShownTermId(relatedId)}
          />
        ))}
      </ChipRow>
    </Sheet>
  );
}
