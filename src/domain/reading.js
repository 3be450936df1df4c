/**
 * A "position" is `{ sectionIndex, sectionFraction }`: the section at the top of the viewport, and
 * the fraction of its height above that edge. Unlike an offset, it survives a change of text size.
 */

/** About 200 words. */
const CHARACTERS_PER_MINUTE = 1150;

const START_POSITION = { sectionIndex: 0, sectionFraction: 0 };

export function estimateReadingMinutes(chapter) {
  const characterCount = chapter.sections.reduce(
    (sum, { body }) => sum + body.length,
    0,
  );
  return Math.round(characterCount / CHARACTERS_PER_MINUTE);
}

/** Past the last section, `sectionFraction` exceeds 1. */
export function getPositionAtOffset(sectionHeights, offset) {
  let sectionIndex = 0;
  let remainingOffset = Math.max(offset, 0);
  while (
    sectionIndex < sectionHeights.length - 1 &&
    remainingOffset >= sectionHeights[sectionIndex]
  ) {
    remainingOffset -= sectionHeights[sectionIndex];
    sectionIndex += 1;
  }
  const height = sectionHeights[sectionIndex];
  return {
    sectionIndex,
    sectionFraction: height > 0 ? remainingOffset / height : 0,
  };
}

export function getOffsetOfPosition(
  sectionHeights,
  { sectionIndex, sectionFraction },
) {
  const sectionTop = sectionHeights
    .slice(0, sectionIndex)
    .reduce((sum, height) => sum + height, 0);
  return sectionTop + sectionFraction * sectionHeights[sectionIndex];
}

/**
 * Returns where the Reader opens: at `sectionId`, else at the saved position. A chapter that was
 * left at its end opens at its start. Unknown section IDs are ignored.
 *
 * @param progress The chapter's stored record, or undefined.
 */
export function getOpeningPosition({ sections }, progress, sectionId) {
  const requestedIndex = sections.findIndex(({ id }) => id === sectionId);
  if (requestedIndex !== -1) {
    return { sectionIndex: requestedIndex, sectionFraction: 0 };
  }
  const savedIndex = sections.findIndex(
    ({ id }) => id === progress?.lastSectionId,
  );
  if (
    savedIndex === -1 ||
    (progress.completed && savedIndex === sections.length - 1)
  ) {
    return START_POSITION;
  }
  return {
    sectionIndex: savedIndex,
    sectionFraction: progress.lastSectionFraction,
  };
}

/**
 * Returns whether a scroll that starts in `sectionIndex` counts as reading. It does not after a
 * jump over a section that was never reached.
 */
export function isReadingInOrder(progress, sectionIndex) {
  return sectionIndex <= (progress ? progress.maxSectionIndex + 1 : 0);
}

/** Returns the progress fields for a scroll to `position`, at `scrollFraction` of the chapter. */
export function createProgress(chapter, { position, scrollFraction, isAtEnd }) {
  const sectionIndex = isAtEnd
    ? chapter.sections.length - 1
    : position.sectionIndex;
  return {
    chapterId: chapter.id,
    maxSectionIndex: sectionIndex,
    scrollPct: isAtEnd ? 1 : scrollFraction,
    completed: isAtEnd,
    lastSectionId: chapter.sections[sectionIndex].id,
    lastSectionFraction: isAtEnd ? 0 : position.sectionFraction,
  };
}

/** The resume position is replaced. The furthest point and the completed flag never decrease. */
export function mergeProgress(previous, next) {
  if (!previous) {
    return next;
  }
  return {
    ...next,
    maxSectionIndex: Math.max(previous.maxSectionIndex, next.maxSectionIndex),
    scrollPct: Math.max(previous.scrollPct, next.scrollPct),
    completed: previous.completed || next.completed,
  };
}

/**
 * Returns the summary of the chapter to offer on Home: the one read last, or when that is completed,
 * the next unread one, wrapping around. Returns undefined when every chapter is completed.
 */
export function findChapterToContinue(summaries) {
  const readTimes = summaries.map(({ updatedAt }) =>
    updatedAt ? Date.parse(updatedAt) : 0,
  );
  const latestIndex = readTimes.indexOf(Math.max(...readTimes));
  return [
    ...summaries.slice(latestIndex),
    ...summaries.slice(0, latestIndex),
  ].find(summary => !summary.isCompleted);
}
