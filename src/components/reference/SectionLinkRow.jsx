import { findChapter } from '../../content/guide';
import { useOpenSection } from '../../hooks/useOpenSection';
import { ListRow } from '../common/ListRow';

/** A row that opens `section` in the Reader. */
export function SectionLinkRow({ section }) {
  const openSection = useOpenSection();
  return (
    <ListRow
      icon="book-open-page-variant"
      overline="Read in the guide"
      title={section.heading}
      subtitle={findChapter(section.chapterId).title}
      onPress={() => openSection(section.id)}
    />
  );
}
