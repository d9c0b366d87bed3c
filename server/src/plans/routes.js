import { OpenAPIHono } from '@hono/zod-openapi';

export function createPlanRoutes() {
  return new OpenAPIHono();
}
