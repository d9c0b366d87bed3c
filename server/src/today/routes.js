import { OpenAPIHono } from '@hono/zod-openapi';

export function createTodayRoutes() {
  return new OpenAPIHono();
}
