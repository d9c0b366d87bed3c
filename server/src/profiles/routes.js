import { OpenAPIHono } from '@hono/zod-openapi';

export function createProfileRoutes() {
  return new OpenAPIHono();
}
