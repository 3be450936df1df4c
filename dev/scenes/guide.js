const QUESTIONS = require('../../src/content/quizzes/02-charging-basics.json');
const { openTab, press } = require('../browser');

async function openChapter(page, title) {
  await openTab(page, 'Guide');
  await press(page, title);
}

async function openSection(page, heading) {
  await openChapter(page, 'Charging basics');
  await press(page, 'Contents');
  await page.getByRole('dialog').getByRole('button', { name: heading }).click();
}

async function openQuiz(page) {
  await openChapter(page, 'Charging basics');
  await press(page, 'Take quiz');
}

function answerQuestion(page, { options, correctIndex }, isCorrect) {
  return press(
    page,
    options[(correctIndex + (isCorrect ? 0 : 1)) % options.length],
  );
}

async function openFromMore(page, title) {
  await openTab(page, 'More');
  await press(page, new RegExp(`^${title}`));
}

module.exports = [
  { name: 'guide', open: page => openTab(page, 'Guide') },
  {
    name: 'guide-reader',
    isEmpty: true,
    open: page => openChapter(page, 'Charging at home'),
  },
  {
    name: 'guide-reader-table',
    open: page => openSection(page, 'How long it takes'),
  },
  {
    name: 'guide-reader-largest-text',
    demoOptions: { settings: { textSizeStep: 5 } },
    async open(page) {
      await openSection(page, 'Three speeds');
      await page.getByText('7–8 kW').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'guide-reader-ending',
    open: page => openSection(page, 'What to remember'),
  },
  {
    name: 'guide-reader-glossary',
    async open(page) {
      await openChapter(page, 'Charging at home');
      await press(page, 'Level 1', 'link');
    },
  },
  {
    name: 'guide-reader-contents',
    async open(page) {
      await openChapter(page, 'Charging at home');
      await press(page, 'Contents');
    },
  },
  {
    name: 'guide-reader-text-size',
    async open(page) {
      await openChapter(page, 'Real-world range');
      await press(page, 'Text size');
    },
  },
  {
    name: 'guide-quiz-feedback',
    async open(page) {
      await openQuiz(page);
      await answerQuestion(page, QUESTIONS[0], false);
    },
  },
  {
    name: 'guide-quiz-result',
    async open(page) {
      await openQuiz(page);
      for (const [index, question] of QUESTIONS.entries()) {
        await answerQuestion(page, question, index >= 2);
        await press(page, /Next question|See your score/);
      }
    },
  },
  { name: 'guide-roadmap', open: page => openFromMore(page, 'Roadmap') },
  {
    name: 'guide-achievements',
    open: page => openFromMore(page, 'Achievements'),
  },
];
