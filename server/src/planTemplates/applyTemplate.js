import { randomUUID } from 'node:crypto';
import { findOrCreateFoods } from '../foods/queries.js';
import { writeDraft } from '../plans/drafts.js';
import { revisePlan } from '../plans/revisions.js';

async function buildDraftContent(transaction, profileId, { routineText, foods, steps }) {
  const names = [
    ...foods.map((food) => food.name),
    ...foods.map((food) => food.chainFromName),
    ...steps.map((step) => step.foodName),
  ].filter(Boolean);
  const { foodsByName } = await findOrCreateFoods(transaction, profileId, names);

  return {
    routineText,
    foods: foods.map(({ name, chainFromName, ...food }) => ({
      ...food,
      foodId: foodsByName.get(name).id,
      chainFromFoodId: foodsByName.get(chainFromName)?.id,
    })),
    steps: steps.map(({ foodName, ...step }) => ({
      ...step,
      seriesId: randomUUID(),
      foodId: foodsByName.get(foodName)?.id,
    })),
  };
}

/** Replaces the profile's draft with `template`, and creates the foods that the profile lacks. */
export function applyTemplate(db, { user, template, profileId, revision, now }) {
  const request = { profileId, revision, templateId: template.id };
  return revisePlan(db, { user, request, now }, async (transaction, revisionValues) => {
    const content = await buildDraftContent(transaction, profileId, template);
    return writeDraft(transaction, { profileId, content, revisionValues });
  });
}
