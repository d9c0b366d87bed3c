import { OpenAPIHono } from '@hono/zod-openapi';

export function createAuthRoutes() {
  return new OpenAPIHono();
}
