import { OpenAPIHono } from '@hono/zod-openapi';

export function createCaseloadRoutes() {
  return new OpenAPIHono();
}
