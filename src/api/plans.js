/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * @param {ApiClient} client
 * @param {{ profileId: string }} params
 * @returns {Promise<components['schemas']['PlanDraft']>}
 */
export async function getPlanDraft(client, params) {
  const response = await client.get('/plans/draft', { params });
  return response.data;
}

/**
 * @param {ApiClient} client
 * @param {components['schemas']['SaveDraftRequest']} draft
 * @returns {Promise<components['schemas']['Plan']>}
 */
export async function savePlanDraft(client, draft) {
  const response = await client.put('/plans/draft', draft);
  return response.data;
}

/**
 * @param {ApiClient} client
 * @param {{ profileId: string, revision: number }} params
 */
export async function discardPlanDraft(client, params) {
  await client.delete('/plans/draft', { params });
}

/**
 * @param {ApiClient} client
 * @param {components['schemas']['PublishPlanRequest']} request
 * @returns {Promise<components['schemas']['Plan']>}
 */
export async function publishPlan(client, request) {
  const response = await client.post('/plans/publish', request);
  return response.data;
}

/**
 * @param {ApiClient} client
 * @param {{ profileId: string, cursor?: string }} params
 * @returns {Promise<components['schemas']['PlanVersionPage']>}
 */
export async function listPlanVersions(client, params) {
  const response = await client.get('/plans', { params });
  return response.data;
}

/**
 * @param {ApiClient} client
 * @param {{ id: string }} params
 * @returns {Promise<components['schemas']['Plan']>}
 */
export async function getPlan(client, { id }) {
  const response = await client.get(`/plans/${id}`);
  return response.data;
}

/** @returns {components['schemas']['PlanProblem'][]} Empty unless `error` is a publish's 422. */
export function getPublishProblems(error) {
  return error?.response?.data?.error?.problems ?? [];
}
