import { randomUUID } from 'node:crypto';

import { findOrCreateFood } from '../foods';
import { getPage } from '../pagination';
import { replaceDraft, writeRevision } from '../planDrafts';

function listTemplates({ db, query }) {
  return { status: 200, body: getPage(db.planTemplates, query) };
}

function createTemplate({ db, user, body }) {
  const template = {
    ...body,
    clinicId: user.clinic.id,
    authorName: user.name,
    createdAt: new Date().toISOString(),
  };
  db.planTemplates.unshift(template);
  return { status: 201, body: template };
}

function deleteTemplate({ db, params }) {
  db.planTemplates = db.planTemplates.filter(({ id }) => id !== params.id);
  return { status: 204 };
}

function applyTemplate(request) {
  const { db, params, body } = request;
  const template = db.planTemplates.find(({ id }) => id === params.id);
  const getFoodId = (name) => name && findOrCreateFood(db, body.profileId, name).id;
  const foods = template.foods.map(({ chainFromName, ...food }) => ({
    ...food,
    foodId: getFoodId(food.name),
    chainFromFoodId: getFoodId(chainFromName),
  }));
  const steps = template.steps.map(({ foodName, ...step }) => ({
    ...step,
    seriesId: randomUUID(),
    foodId: getFoodId(foodName),
  }));
  const draft = writeRevision(request, (revision) =>
    replaceDraft(db, { ...body, revision, routineText: template.routineText, foods, steps }),
  );
  return { status: 200, body: draft };
}

export const planTemplateRoutes = {
  'GET /plan-templates': listTemplates,
  'POST /plan-templates': createTemplate,
  'DELETE /plan-templates/{id}': deleteTemplate,
  'POST /plan-templates/{id}/apply': applyTemplate,
};
