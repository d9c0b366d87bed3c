import { OpenAPIHono } from '@hono/zod-openapi';

export function createPushRoutes() {
  return new OpenAPIHono();
}
