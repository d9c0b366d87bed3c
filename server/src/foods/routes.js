import { OpenAPIHono } from '@hono/zod-openapi';

export function createFoodRoutes() {
  return new OpenAPIHono();
}
