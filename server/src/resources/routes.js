import { OpenAPIHono } from '@hono/zod-openapi';

export function createResourceRoutes() {
  return new OpenAPIHono();
}
