import { Chip, ChipRow } from '../common/Chip';
import { SectionHeading } from '../common/SectionHeading';

const SUGGESTED_QUERIES = [
  'Why is my charging slow?',
  'Turtle light',
  'Winter range',
  'Charge to 100%?',
  'Tesla plug',
  'Cost to charge',
  'What is a kWh?',
  'Buying a used EV',
];

export function SearchSuggestions({ onSelect }) {
  return (
    <>
      <SectionHeading>Try searching for</SectionHeading>
      <ChipRow>
        {SUGGESTED_QUERIES.map(query => (
          <Chip key={query} label={query} onPress={() => onSelect(query)} />
        ))}
      </ChipRow>
    </>
  );
}
