import { OpenAPIHono } from '@hono/zod-openapi';

export function createHistoryRoutes() {
  return new OpenAPIHono();
}
