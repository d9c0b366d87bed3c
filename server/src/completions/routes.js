import { OpenAPIHono } from '@hono/zod-openapi';

export function createCompletionRoutes() {
  return new OpenAPIHono();
}
