import { CHAPTERS } from '../../src/content/guide';
import ROADMAP_PHASES from '../../src/content/roadmap.json';
import {
  bookmarkAdded,
  bookmarkRemoved,
} from '../../src/store/slices/bookmarksSlice';
import { TEST_TODAY } from '../support/clock';
import { launchStore } from '../support/launchStore';
import {
  buildMaintenanceItem,
  buildSession,
  buildTrip,
} from '../support/records';
import { createStorageWith } from '../support/storedData';

const TIMESTAMP = '2027-01-05T12:00:00.000Z';
const STEPS = ROADMAP_PHASES.flatMap(phase => phase.steps);

const buildCompletedChapter = index => ({
  chapterId: CHAPTERS[index].id,
  maxSectionIndex: 0,
  scrollPct: 1,
  completed: true,
  lastSectionId: CHAPTERS[index].sections[0].id,
  lastSectionFraction: 0,
  updatedAt: TIMESTAMP,
});
const buildAttempt = (index, score) => ({
  id: `attempt-${index}`,
  quizId: CHAPTERS[index].quizId,
  score,
  total: 8,
  at: TIMESTAMP,
});
const buildBookmark = index => ({
  id: `bookmark-${index}`,
  sectionId: CHAPTERS[index].sections[0].id,
  createdAt: TIMESTAMP,
});
const buildCheck = index => ({ stepId: STEPS[index].id, checkedAt: TIMESTAMP });
const buildServicedItem = () =>
  buildMaintenanceItem({ lastDoneDate: TEST_TODAY, lastDoneOdometer: 0 });

const buildRecords = (recordCount, buildRecord) =>
  Array.from({ length: recordCount }, (_, index) => buildRecord(index));

async function listUnlockedIds(data) {
  const store = await launchStore(await createStorageWith(data));
  return (await store.commit()).map(({ id }) => id);
}

test.each([
  ['first-chapter', 1, 'readingProgress', buildCompletedChapter],
  ['all-chapters', 12, 'readingProgress', buildCompletedChapter],
  ['perfect-quiz', 2, 'quizAttempts', index => buildAttempt(index, 7 + index)],
  ['all-quizzes', 12, 'quizAttempts', index => buildAttempt(index, 3)],
  ['five-bookmarks', 5, 'bookmarks', buildBookmark],
  ['first-charge', 1, 'chargeSessions', () => buildSession()],
  ['ten-charges', 10, 'chargeSessions', () => buildSession()],
  ['hundred-charges', 100, 'chargeSessions', () => buildSession()],
  ['three-trips', 3, 'trips', () => buildTrip()],
  ['first-service', 1, 'maintenanceItems', buildServicedItem],
  ['roadmap-phase', 8, 'roadmapChecks', buildCheck],
  ['roadmap-complete', 38, 'roadmapChecks', buildCheck],
])(
  '%s unlocks with record %i of %s, and no earlier',
  async (id, recordCount, collectionName, buildRecord) => {
    const records = buildRecords(recordCount, buildRecord);

    expect(
      await listUnlockedIds({ [collectionName]: records.slice(0, -1) }),
    ).not.toContain(id);
    expect(await listUnlockedIds({ [collectionName]: records })).toContain(id);
  },
);

test('12 attempts at one quiz do not unlock all-quizzes', async () => {
  const quizAttempts = buildRecords(12, index => ({
    ...buildAttempt(0, 3),
    id: `attempt-${index}`,
  }));

  expect(await listUnlockedIds({ quizAttempts })).toEqual([]);
});

describe('an unlocked achievement', () => {
  async function launchAfterRemovingBookmark() {
    const storage = await createStorageWith({
      bookmarks: buildRecords(4, buildBookmark),
    });
    const store = await launchStore(storage);
    await store.commit(bookmarkAdded(buildBookmark(4)));
    await store.commit(bookmarkRemoved(buildBookmark(4).sectionId));
    return launchStore(storage);
  }

  test('is not revoked when its count falls', async () => {
    const store = await launchAfterRemovingBookmark();

    expect(store.getData().achievements).toMatchObject([
      { id: 'five-bookmarks' },
    ]);
  });

  test('does not unlock again when its count returns to the target', async () => {
    const store = await launchAfterRemovingBookmark();

    expect(await store.commit(bookmarkAdded(buildBookmark(4)))).toEqual([]);
  });
});
