/** @import { ApiClient } from './client' */
/** @import { components } from './schema' */

/**
 * @param {ApiClient} client
 * @param {{ cursor?: string }} params
 * @returns {Promise<components['schemas']['PlanTemplatePage']>}
 */
export async function listPlanTemplates(client, params) {
  const response = await client.get('/plan-templates', { params });
  return response.data;
}

/**
 * @param {ApiClient} client
 * @param {components['schemas']['CreatePlanTemplateRequest']} template
 * @returns {Promise<components['schemas']['PlanTemplate']>}
 */
export async function createPlanTemplate(client, template) {
  const response = await client.post('/plan-templates', template);
  return response.data;
}

/**
 * @param {ApiClient} client
 * @param {{ id: string }} params
 */
export async function deletePlanTemplate(client, { id }) {
  await client.delete(`/plan-templates/${id}`);
}

/**
 * @param {ApiClient} client
 * @param {{ templateId: string } & components['schemas']['ApplyPlanTemplateRequest']} params
 * @returns {Promise<components['schemas']['Plan']>}
 */
export async function applyPlanTemplate(client, { templateId, ...request }) {
  const response = await client.post(`/plan-templates/${templateId}/apply`, request);
  return response.data;
}
