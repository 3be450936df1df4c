/** The guide sections that are roadside checklists. The steps are the body of each section. */
export const ROAD_HELP_TOPICS = [
  {
    sectionId: 'charger-wont-start',
    title: 'Charger won’t start',
    summary: 'Plugged in, but nothing happens',
    icon: 'power-plug-off',
  },
  {
    sectionId: 'slow-charging',
    title: 'Charging is slow',
    summary: 'Less power than you expected',
    icon: 'speedometer-slow',
  },
  {
    sectionId: 'stuck-cable',
    title: 'Cable is stuck',
    summary: 'The plug will not come out',
    icon: 'lock',
  },
  {
    sectionId: 'nearly-empty-battery',
    title: 'Battery is nearly empty',
    summary: 'You may not reach a charger',
    icon: 'battery-alert-variant-outline',
  },
  {
    sectionId: 'dead-12v-battery',
    title: '12V battery is dead',
    summary: 'The car will not unlock or turn on',
    icon: 'car-battery',
  },
  {
    sectionId: 'needing-a-tow',
    title: 'You need a tow',
    summary: 'What to do and what to ask for',
    icon: 'tow-truck',
  },
];

export function findRoadHelpTopic(sectionId) {
  return ROAD_HELP_TOPICS.find(topic => topic.sectionId === sectionId);
}
