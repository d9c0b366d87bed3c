import { OpenAPIHono } from '@hono/zod-openapi';

export function createPlanTemplateRoutes() {
  return new OpenAPIHono();
}
