import { OpenAPIHono } from '@hono/zod-openapi';

export function createProviderRoutes() {
  return new OpenAPIHono();
}
