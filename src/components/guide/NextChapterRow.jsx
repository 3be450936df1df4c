import { useNavigation } from '@react-navigation/native';
import { findNextChapter } from '../../content/guide';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

/** Shows the chapter after `chapter` in the open Reader. After the last one it opens the roadmap. */
export function NextChapterRow({ chapter }) {
  const navigation = useNavigation();
  const nextChapter = findNextChapter(chapter);
  return (
    <RowGroup>
      {nextChapter ? (
        <ListRow
          icon={nextChapter.icon}
          overline="Next chapter"
          title={nextChapter.title}
          onPress={() =>
            navigation.popTo('Reader', { chapterId: nextChapter.id })
          }
        />
      ) : (
        <ListRow
          icon="flag-checkered"
          tone="success"
          overline="End of the guide"
          title="Put it into practice with the roadmap"
          onPress={() => navigation.navigate('Roadmap')}
        />
      )}
    </RowGroup>
  );
}
