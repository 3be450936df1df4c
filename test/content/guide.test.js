import fs from 'node:fs';
import path from 'node:path';
import GLYPH_MAP from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import CALCULATORS from '../../src/content/calculators.json';
import { GALLERY_IMAGES } from '../../src/content/galleryImages';
import { GLOSSARY_TERMS } from '../../src/content/glossary';
import { CHAPTERS, SECTIONS } from '../../src/content/guide';
import ROADMAP_PHASES from '../../src/content/roadmap.json';
import { ROADMAP_SCREENS } from '../../src/content/roadmapScreens';
import { getAchievementProgress } from '../../src/domain/achievements';

const IMAGE_DIRECTORY = path.join(__dirname, '../../assets/images');
const MAX_IMAGE_BYTES = 5_000_000;

const STEPS = ROADMAP_PHASES.flatMap(phase => phase.steps);
const ACHIEVEMENTS = getAchievementProgress({}, []);
const GUIDE_TEXT = SECTIONS.map(({ body }) => body).join('\n');
const LINK_TARGETS = [...GUIDE_TEXT.matchAll(/\]\((.*?)\)/g)].map(
  match => match[1],
);

const collectField = (records, fieldName) =>
  records.flatMap(record => record[fieldName] ?? []);
const listIds = records => collectField(records, 'id');
const listDuplicates = values =>
  values.filter((value, index) => values.indexOf(value) !== index);

test.each([
  ['chapter', CHAPTERS],
  ['section', SECTIONS],
  ['glossary term', GLOSSARY_TERMS],
  ['image', GALLERY_IMAGES],
  ['calculator', CALCULATORS],
  ['roadmap phase', ROADMAP_PHASES],
  ['roadmap step', STEPS],
  ['achievement', ACHIEVEMENTS],
])('every %s ID is unique', (_, records) => {
  expect(listDuplicates(listIds(records))).toEqual([]);
});

test.each([
  [
    'image of a section',
    collectField(SECTIONS, 'imageIds'),
    listIds(GALLERY_IMAGES),
  ],
  [
    'calculator of a section',
    collectField(SECTIONS, 'calculatorId'),
    listIds(CALCULATORS),
  ],
  [
    'link in a section',
    LINK_TARGETS,
    listIds(SECTIONS).map(id => `section:${id}`),
  ],
  [
    'related glossary term',
    collectField(GLOSSARY_TERMS, 'relatedIds'),
    listIds(GLOSSARY_TERMS),
  ],
  [
    'section of a calculator',
    collectField(CALCULATORS, 'sectionId'),
    listIds(SECTIONS),
  ],
  [
    'section of a roadmap step',
    collectField(STEPS, 'sectionId'),
    listIds(SECTIONS),
  ],
  [
    'calculator of a roadmap step',
    collectField(STEPS, 'calculatorId'),
    listIds(CALCULATORS),
  ],
  [
    'screen of a roadmap step',
    collectField(STEPS, 'screen'),
    Object.keys(ROADMAP_SCREENS),
  ],
  [
    'icon name',
    collectField(
      [
        ...CHAPTERS,
        ...CALCULATORS,
        ...ACHIEVEMENTS,
        ...Object.values(ROADMAP_SCREENS),
      ],
      'icon',
    ),
    Object.keys(GLYPH_MAP),
  ],
])('every %s resolves', (_, references, knownValues) => {
  expect(references).not.toHaveLength(0);
  expect(
    references.filter(reference => !knownValues.includes(reference)),
  ).toEqual([]);
});

describe('chapters', () => {
  test('are ordered from 1 to 12', () => {
    expect(collectField(CHAPTERS, 'order')).toEqual([
      1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12,
    ]);
  });

  describe.each(CHAPTERS)('$id', ({ id, sections }) => {
    test('has 6 to 9 sections', () => {
      expect([6, 7, 8, 9]).toContain(sections.length);
    });

    test('has 1,200 to 1,800 words', () => {
      const words = sections
        .flatMap(({ body }) => body.split(/\s+/))
        .filter(word => /\w/.test(word));

      expect(words.length).toBeGreaterThanOrEqual(1200);
      expect(words.length).toBeLessThanOrEqual(1800);
    });

    test('has at least 3 images', () => {
      expect(collectField(sections, 'imageIds').length).toBeGreaterThanOrEqual(
        3,
      );
    });

    test('is the chapterId of each of its sections', () => {
      expect(collectField(sections, 'chapterId')).toEqual(
        sections.map(() => id),
      );
    });

    test('ends with its takeaways', () => {
      expect(sections.at(-1).id).toBe(`${id}-takeaways`);
    });
  });

  test.each([
    ['a URL, an image, HTML or code', /https?:|!\[|<\w|`/],
    ['a heading other than ###', /^(?!### )#/],
    ['a nested list', /^\s+(-|\d+\.) /],
    ['a callout without a label', /^>(?! \*\*(Tip|Example|Warning):\*\* )/],
    ['a table of more than 3 columns', /^(\|[^|]*){4}\|/],
  ])('no body has %s', (_, pattern) => {
    expect(GUIDE_TEXT.split('\n').filter(line => pattern.test(line))).toEqual(
      [],
    );
  });

  test("every calculator's section links back to it", () => {
    const linkedIds = CALCULATORS.map(
      ({ sectionId }) =>
        SECTIONS.find(({ id }) => id === sectionId).calculatorId,
    );

    expect(linkedIds).toEqual(listIds(CALCULATORS));
  });
});

describe('images', () => {
  test('number at least 36', () => {
    expect(GALLERY_IMAGES.length).toBeGreaterThanOrEqual(36);
  });

  test('are listed in the order in which the chapters use them', () => {
    expect(listIds(GALLERY_IMAGES)).toEqual(collectField(SECTIONS, 'imageIds'));
  });

  test('each have a file, a caption and a description', () => {
    expect(
      GALLERY_IMAGES.filter(
        ({ asset, caption, description }) => !(asset && caption && description),
      ),
    ).toEqual([]);
  });

  test('take at most 5 MB, with every other bundled image', () => {
    const byteCount = fs
      .readdirSync(IMAGE_DIRECTORY, { recursive: true })
      .filter(fileName => fileName.endsWith('.png'))
      .reduce(
        (sum, fileName) =>
          sum + fs.statSync(path.join(IMAGE_DIRECTORY, fileName)).size,
        0,
      );

    expect(byteCount).toBeLessThanOrEqual(MAX_IMAGE_BYTES);
  });
});

describe('the glossary', () => {
  test('has at least 120 terms', () => {
    expect(GLOSSARY_TERMS.length).toBeGreaterThanOrEqual(120);
  });

  test('has no spelling twice', () => {
    const spellings = GLOSSARY_TERMS.flatMap(({ term, aliases }) => [
      term,
      ...aliases,
    ]);

    expect(
      listDuplicates(spellings.map(spelling => spelling.toLowerCase())),
    ).toEqual([]);
  });
});

describe('the roadmap', () => {
  test('has 5 phases of 6 to 8 steps', () => {
    expect(ROADMAP_PHASES).toHaveLength(5);
    expect(
      ROADMAP_PHASES.filter(
        ({ steps }) => steps.length < 6 || steps.length > 8,
      ),
    ).toEqual([]);
  });

  test('has exactly one link in each step', () => {
    const countLinks = ({ sectionId, calculatorId, screen }) =>
      [sectionId, calculatorId, screen].filter(Boolean).length;

    expect(STEPS.filter(step => countLinks(step) !== 1)).toEqual([]);
  });
});
