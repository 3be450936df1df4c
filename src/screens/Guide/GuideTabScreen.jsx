import { ChapterCard } from '../../components/guide/ChapterCard';
import { ProgressRing, RingLabel } from '../../components/guide/ProgressRing';
import { BrandScreen, BrandTitle } from '../../components/layout/BrandScreen';
import { useChapterSummaries } from '../../hooks/useChapterSummaries';
import { formatPercent } from '../../utils/formatNumber';

export function GuideTabScreen({ navigation }) {
  const summaries = useChapterSummaries();
  const completedCount = summaries.filter(
    summary => summary.isCompleted,
  ).length;
  const completedFraction = completedCount / summaries.length;

  return (
    <BrandScreen
      header={
        <BrandTitle
          title="Guide"
          subtitle={`${completedCount} of ${summaries.length} chapters read`}
        >
          <ProgressRing fraction={completedFraction}>
            <RingLabel>{formatPercent(completedFraction)}</RingLabel>
          </ProgressRing>
        </BrandTitle>
      }
    >
      {summaries.map(summary => (
        <ChapterCard
          key={summary.chapter.id}
          summary={summary}
          onPress={() =>
            navigation.navigate('Reader', { chapterId: summary.chapter.id })
          }
        />
      ))}
    </BrandScreen>
  );
}
