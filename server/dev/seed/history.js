import { getIsoWeekday } from '../../src/common/dates.js';
import { mealTypeEnum } from '../../src/db/schema/index.js';
import { filterByVersion, getVersionInEffect, TASTED_LEVEL } from './planRows.js';
import { getFraction, pickItem } from './random.js';

const NEW_FOOD_PROBABILITY = 0.6;
const LOWER_LEVEL_PROBABILITY = 0.2;
const NOTE_INTERVAL_ENTRIES = 4;
const SKIPPED_PROBABILITY = 0.5;
const DIARY_PROBABILITY_BY_MEMBER_INDEX = [0.8, 0.4];
// Keeps the latest offers, and so the caseload's reached target, the same on every weekday.
const STEADY_LEVEL_DAYS = 7;

const TAGS_BY_SUBJECT_TYPE = {
  dependent: {
    low: [['Hopeful'], ['Had help'], ['Tired', 'Hopeful'], []],
    high: [['Tired'], ['Rushed'], ['Worried', 'Tired'], ['Away from home']],
  },
  self: {
    low: [['Tired'], ['Anxious'], ['Rushed', 'Tired']],
    high: [['Hopeful'], ['Proud'], ['Calm'], []],
  },
};

function getLevel(food, { key, daysAgo }) {
  const milestones = Object.entries(food.levelByDaysAgo ?? {});
  // Integer keys iterate in ascending order, so the first match is the latest milestone.
  const milestone = milestones.find(([sinceDaysAgo]) => Number(sinceDaysAgo) >= daysAgo);
  if (!milestone) {
    return TASTED_LEVEL;
  }
  const [, level] = milestone;
  const isLower =
    daysAgo >= STEADY_LEVEL_DAYS && getFraction(key, food.name) < LOWER_LEVEL_PROBABILITY;
  return isLower ? Math.max(level - 1, 0) : level;
}

/** Interpolates between the trend's first and last value, and adds noise. */
function getScore([first, last], day, ...keys) {
  const noise = (getFraction(day.key, 'score', ...keys) - 0.5) * 1.8;
  return Math.min(Math.max(Math.round(first + (last - first) * day.progress + noise), 1), 5);
}

/** Uses each note once, at intervals from the newest entry backwards. */
function addNotes(entries, notes = []) {
  return entries.map((entry, index) => {
    const note = notes[(entries.length - 2 - index) / NOTE_INTERVAL_ENTRIES];
    return entry.state === 'skipped' ? entry : { ...entry, note };
  });
}

function generateMeals({ foods, members, history }, day) {
  return mealTypeEnum.enumValues.flatMap((mealType) => {
    const offeredFoods = filterByVersion(foods, day.version).filter(
      (food) =>
        food.mealTypes.includes(mealType) &&
        (food.category === 'safe' ||
          getFraction(day.key, mealType, food.name) < NEW_FOOD_PROBABILITY),
    );
    if (offeredFoods.length === 0 || getFraction(day.key, mealType) > history.logProbability) {
      return [];
    }
    return {
      daysAgo: day.daysAgo,
      author: pickItem(members, day.key, mealType, 'author'),
      mealType,
      calmness: getScore(history.calmnessTrend, day, mealType),
      levelByFood: Object.fromEntries(offeredFoods.map((food) => [food.name, getLevel(food, day)])),
    };
  });
}

function generateCompletions({ foods, members, history }, steps, day) {
  return filterByVersion(steps, day.version)
    .filter((step) => step.weekdays.includes(day.weekday))
    .flatMap((step) => {
      const author = pickItem(members, day.key, step.title, 'author');
      const completion = { daysAgo: day.daysAgo, author, step: step.title };
      const food = foods.find(({ name }) => name === step.food);
      if (getFraction(day.key, step.title) < history.logProbability) {
        return { ...completion, state: 'done', levelReached: food && getLevel(food, day) };
      }
      const isSkipped = food && getFraction(day.key, step.title, 'skipped') < SKIPPED_PROBABILITY;
      return isSkipped ? { ...completion, state: 'skipped' } : [];
    });
}

function generateDiaryEntries({ members, subjectType, history }, day) {
  return members
    .filter(
      (author, index) => getFraction(day.key, author) < DIARY_PROBABILITY_BY_MEMBER_INDEX[index],
    )
    .map((author) => {
      const score = getScore(history.diaryTrend, day, author);
      const tagSets = TAGS_BY_SUBJECT_TYPE[subjectType][score < 3 ? 'low' : 'high'];
      return {
        daysAgo: day.daysAgo,
        author,
        score,
        tags: pickItem(tagSets, day.key, author, 'tags'),
      };
    });
}

function listHistoryDays(patient, calendar) {
  if (!patient.history) {
    return [];
  }
  const { lastDaysAgo, gapDaysAgo } = patient.history;
  const dayCount = patient.activatedDaysAgo - lastDaysAgo;
  return Array.from({ length: dayCount }, (_, index) => {
    const daysAgo = patient.activatedDaysAgo - 1 - index;
    return {
      key: `${patient.displayName}/${daysAgo}`,
      daysAgo,
      weekday: getIsoWeekday(calendar.getDate(daysAgo)),
      version: getVersionInEffect(patient, daysAgo),
      progress: index / dayCount,
    };
  }).filter((day) => !gapDaysAgo.includes(day.daysAgo));
}

/** Of the entries that share a day and a value of `field`, keeps the last. */
function mergeEntries(entries, field) {
  return [...new Map(entries.map((entry) => [`${entry.daysAgo}/${entry[field]}`, entry])).values()];
}

/** Returns the generated and the fixed entries of `patient`, in the format of the fixed ones. */
export function generateHistory(patient, calendar) {
  const { mealNotes, practiceNotes, diaryNotes } = patient.history ?? {};
  const practiceSteps = patient.steps.filter(({ kind }) => kind === 'practice');
  const routineAndSafeSteps = patient.steps.filter(
    ({ kind }) => kind === 'routine' || kind === 'safe',
  );

  const days = listHistoryDays(patient, calendar);
  const meals = days.flatMap((day) => generateMeals(patient, day));
  const otherCompletions = days.flatMap((day) =>
    generateCompletions(patient, routineAndSafeSteps, day),
  );
  const practice = days.flatMap((day) => generateCompletions(patient, practiceSteps, day));
  const diaryEntries = days.flatMap((day) => generateDiaryEntries(patient, day));
  return {
    meals: mergeEntries([...addNotes(meals, mealNotes), ...patient.meals], 'mealType'),
    completions: mergeEntries(
      [...otherCompletions, ...addNotes(practice, practiceNotes), ...patient.completions],
      'step',
    ),
    diaryEntries: mergeEntries(
      [...addNotes(diaryEntries, diaryNotes), ...patient.diaryEntries],
      'author',
    ),
  };
}
