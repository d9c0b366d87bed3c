import { OpenAPIHono } from '@hono/zod-openapi';

export function createMessageRoutes() {
  return new OpenAPIHono();
}
