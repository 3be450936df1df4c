import fc from 'fast-check';
import {
  findChapterToContinue,
  getOffsetOfPosition,
  getOpeningPosition,
  getPositionAtOffset,
} from '../../src/domain/reading';

test('an offset converts to a position and back', () => {
  const heights = fc.array(fc.integer({ min: 1, max: 5000 }), {
    minLength: 1,
    maxLength: 9,
  });
  fc.assert(
    fc.property(heights, fc.nat(50_000), (sectionHeights, offset) => {
      const position = getPositionAtOffset(sectionHeights, offset);
      expect(getOffsetOfPosition(sectionHeights, position)).toBeCloseTo(offset);
    }),
    { seed: 1 },
  );
});

describe('getOpeningPosition', () => {
  const chapter = {
    sections: [{ id: 'first' }, { id: 'second' }, { id: 'last' }],
  };
  const saved = {
    lastSectionId: 'second',
    lastSectionFraction: 0.4,
    completed: false,
  };

  test.each([
    ['a new chapter opens at its start', undefined, undefined, [0, 0]],
    ['a requested section wins over the saved position', saved, 'last', [2, 0]],
    ['an unknown requested section is ignored', saved, 'removed', [1, 0.4]],
    [
      'an unknown saved section is ignored',
      { ...saved, lastSectionId: 'removed' },
      undefined,
      [0, 0],
    ],
    [
      'a chapter left at its end opens at its start',
      { ...saved, lastSectionId: 'last', completed: true },
      undefined,
      [0, 0],
    ],
    [
      'a second reading resumes',
      { ...saved, completed: true },
      undefined,
      [1, 0.4],
    ],
  ])('%s', (_, progress, sectionId, [sectionIndex, sectionFraction]) => {
    expect(getOpeningPosition(chapter, progress, sectionId)).toEqual({
      sectionIndex,
      sectionFraction,
    });
  });
});

describe('findChapterToContinue', () => {
  const unread = () => ({ isCompleted: false });
  const started = day => ({
    isCompleted: false,
    updatedAt: `2027-01-0${day}T12:00:00Z`,
  });
  const completed = day => ({ ...started(day), isCompleted: true });

  test.each([
    ['returns the chapter read last', [started(1), started(3), started(2)], 1],
    [
      'returns the next unread chapter after a completed one',
      [unread(), completed(2), completed(1), unread()],
      3,
    ],
    [
      'wraps around after the last chapter',
      [completed(1), unread(), completed(2)],
      1,
    ],
  ])('%s', (_, summaries, expectedIndex) => {
    expect(findChapterToContinue(summaries)).toBe(summaries[expectedIndex]);
  });
});
