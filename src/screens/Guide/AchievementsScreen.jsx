import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { AchievementCard } from '../../components/guide/AchievementCard';
import { ProgressBanner } from '../../components/guide/ProgressBanner';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { SPACING } from '../../config/layout';
import { useAchievements } from '../../hooks/useAchievements';

export function AchievementsScreen() {
  const achievements = useAchievements();
  const unlocked = achievements.filter(({ unlockedAt }) => unlockedAt !== null);
  const locked = achievements
    .filter(({ unlockedAt }) => unlockedAt === null)
    .sort(
      (first, second) =>
        second.count / second.target - first.count / first.target,
    );

  return (
    <Screen title="Achievements">
      <ScrollBody>
        <ProgressBanner
          fraction={unlocked.length / achievements.length}
          title={`${unlocked.length} of ${achievements.length} unlocked`}
          message={
            locked.length > 0
              ? `Up next: ${locked[0].rule}.`
              : 'You have earned every one.'
          }
        >
          <Icon name="trophy" size={28} color="onHeaderPositive" />
        </ProgressBanner>
        <View role="list" style={styles.grid}>
          {[...unlocked, ...locked].map(achievement => (
            <AchievementCard key={achievement.id} achievement={achievement} />
          ))}
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
