import howAnEvWorks from './chapters/01-how-an-ev-works.json';
import chargingBasics from './chapters/02-charging-basics.json';
import chargingAtHome from './chapters/03-charging-at-home.json';
import publicCharging from './chapters/04-public-charging.json';
import realWorldRange from './chapters/05-real-world-range.json';
import coldAndHeat from './chapters/06-cold-and-heat.json';
import batteryHealth from './chapters/07-battery-health.json';
import roadTrips from './chapters/08-road-trips.json';
import maintenance from './chapters/09-maintenance.json';
import warningLightsAndSafety from './chapters/10-warning-lights-and-safety.json';
import softwareAndAssistance from './chapters/11-software-and-assistance.json';
import ownershipCosts from './chapters/12-ownership-costs.json';

export const CHAPTERS = [
  howAnEvWorks,
  chargingBasics,
  chargingAtHome,
  publicCharging,
  realWorldRange,
  coldAndHeat,
  batteryHealth,
  roadTrips,
  maintenance,
  warningLightsAndSafety,
  softwareAndAssistance,
  ownershipCosts,
];

export const SECTIONS = CHAPTERS.flatMap(chapter => chapter.sections);

export function findChapter(chapterId) {
  return CHAPTERS.find(chapter => chapter.id === chapterId);
}

export function findSection(sectionId) {
  return SECTIONS.find(section => section.id === sectionId);
}

/** Returns undefined for the last chapter. */
export function findNextChapter(chapter) {
  return CHAPTERS.find(({ order }) => order === chapter.order + 1);
}

export function findSectionByImage(imageId) {
  return SECTIONS.find(section => section.imageIds.includes(imageId));
}
