import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { IconButton } from '../../components/common/IconButton';
import { GlossarySheet } from '../../components/guide/GlossarySheet';
import { ChapterEnding } from '../../components/guide/reader/ChapterEnding';
import { ContentsSheet } from '../../components/guide/reader/ContentsSheet';
import { ReaderSection } from '../../components/guide/reader/ReaderSection';
import { ScrollProgressLine } from '../../components/guide/reader/ScrollProgressLine';
import { TextSizeSheet } from '../../components/guide/reader/TextSizeSheet';
import { Screen } from '../../components/layout/Screen';
import { findChapter } from '../../content/guide';
import { getOpeningPosition } from '../../domain/reading';
import { useChapterScroll } from '../../hooks/useChapterScroll';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useReadingProgress } from '../../hooks/useReadingProgress';

export function ReaderScreen({ route }) {
  const { chapterId, sectionId } = route.params;
  // New route parameters start a new visit, with its own scroll position and pending save.
  return (
    <ChapterReader
      key={`${chapterId}/${sectionId}`}
      chapter={findChapter(chapterId)}
      sectionId={sectionId}
    />
  );
}

function ChapterReader({ chapter, sectionId }) {
  const navigation = useNavigation();
  const contentStyle = useContentStyle();
  const { initialProgress, recordScroll } = useReadingProgress(chapter);
  const scroll = useChapterScroll({
    sectionCount: chapter.sections.length,
    initialPosition: getOpeningPosition(chapter, initialProgress, sectionId),
    onUserScroll: recordScroll,
  });

  const [sheet, setSheet] = useState(null);
  const closeSheet = useCallback(() => setSheet(null), []);
  const openTerm = useCallback(
    termId => setSheet(<GlossarySheet termId={termId} onClose={closeSheet} />),
    [closeSheet],
  );

  function openContents() {
    setSheet(
      <ContentsSheet
        chapter={chapter}
        currentIndex={scroll.getSectionIndex()}
        onSelectSection={sectionIndex => {
          closeSheet();
          scroll.jumpToSection(sectionIndex);
        }}
        onTakeQuiz={() => {
          closeSheet();
          navigation.navigate('Quiz', { chapterId: chapter.id });
        }}
        onClose={closeSheet}
      />,
    );
  }

  return (
    <Screen
      title={chapter.title}
      overlay={sheet}
      actions={
        <>
          <IconButton
            icon="format-list-bulleted"
            label="Contents"
            onPress={openContents}
          />
          <IconButton
            icon="format-size"
            label="Text size"
            onPress={() => setSheet(<TextSizeSheet onClose={closeSheet} />)}
          />
        </>
      }
    >
      <ScrollProgressLine fraction={scroll.scrollFraction} />
      <ScrollView
        testID="reader-scroll-view"
        contentContainerStyle={[contentStyle, styles.content]}
        {...scroll.scrollViewProps}
      >
        {chapter.sections.map((section, sectionIndex) => (
          <ReaderSection
            key={section.id}
            chapter={chapter}
            sectionIndex={sectionIndex}
            onOpenTerm={openTerm}
            onHeightChange={scroll.setSectionHeight}
          />
        ))}
        <ChapterEnding
          chapter={chapter}
          onHeightChange={scroll.setEndingHeight}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
});
