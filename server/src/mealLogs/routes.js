import { OpenAPIHono } from '@hono/zod-openapi';

export function createMealLogRoutes() {
  return new OpenAPIHono();
}
