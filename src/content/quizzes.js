import howAnEvWorks from './quizzes/01-how-an-ev-works.json';
import chargingBasics from './quizzes/02-charging-basics.json';
import chargingAtHome from './quizzes/03-charging-at-home.json';
import publicCharging from './quizzes/04-public-charging.json';
import realWorldRange from './quizzes/05-real-world-range.json';
import coldAndHeat from './quizzes/06-cold-and-heat.json';
import batteryHealth from './quizzes/07-battery-health.json';
import roadTrips from './quizzes/08-road-trips.json';
import maintenance from './quizzes/09-maintenance.json';
import warningLightsAndSafety from './quizzes/10-warning-lights-and-safety.json';
import softwareAndAssistance from './quizzes/11-software-and-assistance.json';
import ownershipCosts from './quizzes/12-ownership-costs.json';

const QUIZ_QUESTIONS = [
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
].flat();

export function getQuizQuestions(quizId) {
  return QUIZ_QUESTIONS.filter(question => question.quizId === quizId);
}
