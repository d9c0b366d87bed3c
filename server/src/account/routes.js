import { OpenAPIHono } from '@hono/zod-openapi';

export function createAccountRoutes() {
  return new OpenAPIHono();
}
