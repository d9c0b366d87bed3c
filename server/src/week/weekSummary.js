import { addDaysToDate, listDates } from '../common/dates.js';
import { compareNames } from '../common/text.js';
import { summarizeAuthor, summarizeDiary } from '../diary/summaries.js';
import {
  computeAverage,
  computeAverageCalmness,
  getMaxLevel,
  groupRows,
  listGroups,
} from '../progress/aggregates.js';
import { summarizePractice } from '../progress/scheduledPractice.js';

const WEEK_LENGTH_DAYS = 7;

/** Returns the first day of the week that ends on `endDate`, and of the previous week. */
export function getWeekRange(endDate) {
  const startDate = addDaysToDate(endDate, 1 - WEEK_LENGTH_DAYS);
  return { startDate, endDate, baselineDate: addDaysToDate(startDate, -WEEK_LENGTH_DAYS) };
}

function summarizeFoods(offeredFoods, dates) {
  const [startDate] = dates;
  const foods = offeredFoods
    .map((food) => ({
      ...food,
      maxLevel: getMaxLevel(food.offers.filter(({ date }) => date >= startDate)),
      previousMaxLevel: getMaxLevel(food.offers.filter(({ date }) => date < startDate)),
    }))
    .filter((food) => food.maxLevel !== null);

  return {
    levelIncreases: foods
      .filter((food) => food.previousMaxLevel !== null && food.maxLevel > food.previousMaxLevel)
      .map(({ foodId, name, previousMaxLevel, maxLevel }) => ({
        foodId,
        name,
        previousMaxLevel,
        maxLevel,
      })),
    foodsWithoutBaseline: foods
      .filter((food) => food.previousMaxLevel === null && food.category !== 'safe')
      .map(({ foodId, name, maxLevel }) => ({ foodId, name, maxLevel })),
    foodLevels: foods.map(({ foodId, name, category, targetLevel, offers }) => {
      const getOffers = groupRows(offers, 'date');
      const dailyMaxLevels = dates.map((date) => getMaxLevel(getOffers(date)));
      return { foodId, name, category, targetLevel, dailyMaxLevels };
    }),
  };
}

function listDailyScores(diaryEntries, dates) {
  const getEntries = groupRows(diaryEntries, 'date');
  return dates.map((date) => computeAverage(getEntries(date).map((entry) => entry.score)));
}

function listDiaryAuthors(diaryEntries, dates) {
  return listGroups(diaryEntries, 'createdBy')
    .map((entries) => ({
      ...summarizeAuthor(entries),
      dailyScores: listDailyScores(entries, dates),
    }))
    .sort((first, second) => compareNames(first.authorName ?? '', second.authorName ?? ''));
}

/** `meals` and the offers of `foods` cover this week and the previous one. */
export function buildWeekSummary({ startDate, endDate, scheduledPractice, meals, foods, diary }) {
  const dates = listDates(startDate, endDate);
  const getMeals = groupRows(meals, 'date');
  const getPractice = groupRows(scheduledPractice, 'date');
  const diaryScores = listDailyScores(diary.entries, dates);

  return {
    startDate,
    endDate,
    practice: summarizePractice(scheduledPractice),
    calmness: {
      average: computeAverageCalmness(meals.filter(({ date }) => date >= startDate)),
      previousAverage: computeAverageCalmness(meals.filter(({ date }) => date < startDate)),
    },
    diary: summarizeDiary(diary),
    diaryAuthors: listDiaryAuthors(diary.entries, dates),
    ...summarizeFoods(foods, dates),
    dailySummaries: dates.map((date, index) => ({
      date,
      mealCount: getMeals(date).length,
      averageCalmness: computeAverageCalmness(getMeals(date)),
      practice: summarizePractice(getPractice(date)),
      averageDiaryScore: diaryScores[index],
    })),
  };
}
