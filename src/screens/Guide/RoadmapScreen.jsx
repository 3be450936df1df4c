import { ProgressBanner } from '../../components/guide/ProgressBanner';
import { RingLabel } from '../../components/guide/ProgressRing';
import { RoadmapPhase } from '../../components/guide/roadmap/RoadmapPhase';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useRoadmap } from '../../hooks/useRoadmap';
import { formatPercent } from '../../utils/formatNumber';

export function RoadmapScreen() {
  const { phases, currentPhase, checkStep, uncheckStep } = useRoadmap();
  const steps = phases.flatMap(phase => phase.steps);
  const checkedCount = steps.filter(step => step.isChecked).length;
  const fraction = checkedCount / steps.length;

  return (
    <Screen title="Roadmap">
      <ScrollBody>
        <ProgressBanner
          fraction={fraction}
          title={`${checkedCount} of ${steps.length} steps`}
          message={
            currentPhase
              ? 'Go in any order. Check off what you have done or do not need.'
              : 'Every step is done. Enjoy the drive.'
          }
        >
          <RingLabel>{formatPercent(fraction)}</RingLabel>
        </ProgressBanner>
        {phases.map((phase, index) => (
          <RoadmapPhase
            key={phase.id}
            phase={phase}
            isCurrent={phase === currentPhase}
            isLast={index === phases.length - 1}
            onToggleStep={step =>
              step.isChecked ? uncheckStep(step.id) : checkStep(step.id)
            }
          />
        ))}
      </ScrollBody>
    </Screen>
  );
}
