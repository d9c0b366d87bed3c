import { randomUUID } from 'node:crypto';
import fastCheck from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDaysToDate, listDates } from '../../src/common/dates.js';
import { addMember } from '../support/factories.js';
import {
  completeStep,
  createPatient,
  getWeek,
  logLevels,
  publishPlanAt,
} from '../support/progressFactories.js';
import { buildPlanFood, buildStep } from '../support/recordFactories.js';
import { useTestServer } from '../support/testServer.js';

const PROPERTY_OPTIONS = { seed: 20270113, numRuns: 20 };
const TIMEOUT_MS = 180_000;
const STEP_KINDS = ['practice', 'practice', 'routine'];
const SERIES_IDS = STEP_KINDS.map(() => randomUUID());

const server = useTestServer();

const dateArbitrary = fastCheck.constantFrom(...listDates('2027-01-04', '2027-01-13'));
const levelArbitrary = fastCheck.integer({ min: 0, max: 5 });
const seriesIndexArbitrary = fastCheck.nat(STEP_KINDS.length - 1);

const completionArbitrary = fastCheck.record({
  memberIndex: fastCheck.nat(1),
  stepIndex: seriesIndexArbitrary,
  date: dateArbitrary,
  state: fastCheck.constantFrom('done', 'done', 'done', 'skipped'),
  levelReached: levelArbitrary,
});

const versionArbitrary = fastCheck.record({
  date: dateArbitrary,
  category: fastCheck.constantFrom('explore', 'safe'),
  targetLevel: levelArbitrary,
  steps: fastCheck.uniqueArray(
    fastCheck.record({
      seriesIndex: seriesIndexArbitrary,
      weekdays: fastCheck.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    }),
    { minLength: 1, maxLength: STEP_KINDS.length, selector: (step) => step.seriesIndex },
  ),
  completions: fastCheck.array(completionArbitrary, { maxLength: 6 }),
});

const scenarioArbitrary = fastCheck.record({
  activatedDate: dateArbitrary,
  levelByDate: fastCheck.dictionary(dateArbitrary, levelArbitrary, { maxKeys: 3 }),
  versions: fastCheck
    .array(versionArbitrary, { minLength: 2, maxLength: 3 })
    .map((versions) => versions.toSorted((first, second) => first.date.localeCompare(second.date))),
});

function publishVersion(patient, { date, category, targetLevel, steps }) {
  return publishPlanAt(server, patient, date, {
    foods: [buildPlanFood(patient.food, { category, targetLevel })],
    steps: steps.map(({ seriesIndex, weekdays }) =>
      buildStep({
        seriesId: SERIES_IDS[seriesIndex],
        kind: STEP_KINDS[seriesIndex],
        foodId: patient.food.id,
        weekdays,
      }),
    ),
  });
}

async function createScenario({ activatedDate, levelByDate, versions }) {
  const patient = await createPatient(server, { activatedDate, weekdays: [5] });
  const members = [patient.family, await addMember(server, patient.profile)];
  await logLevels(patient, 'Carrot', levelByDate);
  for (const version of versions) {
    const { steps } = await publishVersion(patient, version);
    for (const { memberIndex, stepIndex, date, ...overrides } of version.completions) {
      const step = steps[stepIndex % steps.length];
      await completeStep({ ...patient, family: members[memberIndex], step }, date, overrides);
    }
  }
  return patient;
}

/** Returns the whole week before `date`, and the days before `date` of the current week. */
async function getFiguresBefore(patient, date) {
  const { dailySummaries } = await getWeek(patient);
  return {
    week: await getWeek(patient, addDaysToDate(date, -1)),
    days: dailySummaries.filter((day) => day.date < date),
  };
}

describe('GET /week properties', { timeout: TIMEOUT_MS }, () => {
  it('keeps the percentage of the week and of each day within 0 to 100', async () => {
    const property = fastCheck.asyncProperty(scenarioArbitrary, async (scenario) => {
      const patient = await createScenario(scenario);

      const week = await getWeek(patient);

      for (const { practice } of [week, ...week.dailySummaries]) {
        expect(practice.doneCount).toBeLessThanOrEqual(practice.scheduledCount);
        expect(practice.percent ?? 0).toBeGreaterThanOrEqual(0);
        expect(practice.percent ?? 0).toBeLessThanOrEqual(100);
      }
    });

    await fastCheck.assert(property, PROPERTY_OPTIONS);
  });

  it("never changes an earlier day's figures on a publish", async () => {
    const property = fastCheck.asyncProperty(scenarioArbitrary, async (scenario) => {
      const lastVersion = scenario.versions.at(-1);
      const patient = await createScenario({
        ...scenario,
        versions: scenario.versions.slice(0, -1),
      });
      const expectedFigures = await getFiguresBefore(patient, lastVersion.date);

      await publishVersion(patient, lastVersion);

      expect(await getFiguresBefore(patient, lastVersion.date)).toEqual(expectedFigures);
    });

    await fastCheck.assert(property, PROPERTY_OPTIONS);
  });
});
