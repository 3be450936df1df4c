import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { SectionHeading } from '../../components/common/SectionHeading';
import { SwipeToDelete } from '../../components/common/SwipeToDelete';
import { Screen } from '../../components/layout/Screen';
import { GroupedList } from '../../components/reference/GroupedList';
import { APP_IMAGES } from '../../content/appImages';
import { useBookmarks } from '../../hooks/useBookmarks';
import { useOpenSection } from '../../hooks/useOpenSection';
import { formatCount } from '../../utils/formatNumber';

const getEntryKey = ({ bookmark }) => bookmark.id;

export function BookmarksScreen({ navigation }) {
  const { entries, deleteBookmark } = useBookmarks();
  const openSection = useOpenSection();

  const renderEntry = ({ bookmark, section, chapter }) => (
    <SwipeToDelete
      recordId={bookmark.id}
      onDelete={() => deleteBookmark(bookmark)}
    >
      <ListRow
        icon={chapter.icon}
        title={section.heading}
        subtitle={`Chapter ${chapter.order} · ${chapter.title}`}
        control={
          <IconButton
            icon="delete-outline"
            label={`Remove bookmark: ${section.heading}`}
            color="onSurfaceVariant"
            onPress={() => deleteBookmark(bookmark)}
          />
        }
        onPress={() => openSection(section.id)}
      />
    </SwipeToDelete>
  );

  return (
    <Screen title="Bookmarks">
      <GroupedList
        groups={[{ key: 'bookmarks', records: entries }]}
        getRecordKey={getEntryKey}
        renderHeading={() => (
          <SectionHeading>
            {formatCount(entries.length, 'saved section')}
          </SectionHeading>
        )}
        renderRecord={renderEntry}
        ListEmptyComponent={
          <EmptyState
            image={APP_IMAGES.emptyBookmarks}
            title="No bookmarks yet"
            message="Tap the bookmark beside any heading in the guide to keep that section here."
            action={{
              label: 'Find a section to save',
              icon: 'plus',
              onPress: () => navigation.popTo('Tabs', { screen: 'GuideTab' }),
            }}
          />
        }
      />
    </Screen>
  );
}
