import { OpenAPIHono } from '@hono/zod-openapi';

export function createPrivacyRoutes() {
  return new OpenAPIHono();
}
