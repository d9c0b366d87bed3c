import { OpenAPIHono } from '@hono/zod-openapi';

export function createInviteRoutes() {
  return new OpenAPIHono();
}
