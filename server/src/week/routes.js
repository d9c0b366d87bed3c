import { OpenAPIHono } from '@hono/zod-openapi';

export function createWeekRoutes() {
  return new OpenAPIHono();
}
