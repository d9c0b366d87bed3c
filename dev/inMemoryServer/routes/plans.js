import { getDeviceDate } from '../../../src/utils/deviceTime';
import { requireProfileAccess } from '../access';
import { getPage } from '../pagination';
import {
  deleteDraft,
  findPlanByStatus,
  getUnsavedDraft,
  listProfilePlans,
  replaceDraft,
  writeRevision,
} from '../planDrafts';

function getDraft({ db, user, query: { profileId } }) {
  requireProfileAccess(db, user, profileId);
  const draft = findPlanByStatus(db, profileId, 'draft') ?? getUnsavedDraft(db, profileId);
  return { status: 200, body: { ...draft, activePlan: findPlanByStatus(db, profileId, 'active') } };
}

function saveDraft(request) {
  const { db, body } = request;
  const draft = writeRevision(request, (revision) => replaceDraft(db, { ...body, revision }));
  return { status: 200, body: draft };
}

function discardDraft(request) {
  const { db, query } = request;
  writeRevision({ ...request, body: query }, () => deleteDraft(db, query.profileId));
  return { status: 204 };
}

function publishDraft(request) {
  const { db, body } = request;
  const plan = writeRevision(request, (revision) => {
    const activePlan = findPlanByStatus(db, body.profileId, 'active');
    if (activePlan) {
      activePlan.status = 'superseded';
    }
    const draft = findPlanByStatus(db, body.profileId, 'draft');
    return Object.assign(draft, { status: 'active', revision, effectiveDate: getDeviceDate() });
  });
  return { status: 200, body: plan };
}

function listVersions({ db, user, query }) {
  requireProfileAccess(db, user, query.profileId);
  const versions = listProfilePlans(db, query.profileId)
    .filter((plan) => plan.status !== 'draft')
    .sort((first, second) => second.version - first.version)
    .map(({ id, version, status, effectiveDate, updatedAt, foods, steps }) => ({
      id,
      version,
      status,
      effectiveDate,
      updatedAt,
      authorName: null,
      foodCount: foods.length,
      stepCount: steps.length,
    }));
  return { status: 200, body: getPage(versions, query) };
}

function getVersion({ db, user, params }) {
  const plan = db.plans.find(({ id }) => id === params.id);
  requireProfileAccess(db, user, plan.profileId);
  return { status: 200, body: plan };
}

export const planRoutes = {
  'GET /plans/draft': getDraft,
  'PUT /plans/draft': saveDraft,
  'DELETE /plans/draft': discardDraft,
  'POST /plans/publish': publishDraft,
  'GET /plans': listVersions,
  'GET /plans/{id}': getVersion,
};
