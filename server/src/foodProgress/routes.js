import { OpenAPIHono } from '@hono/zod-openapi';

export function createFoodProgressRoutes() {
  return new OpenAPIHono();
}
