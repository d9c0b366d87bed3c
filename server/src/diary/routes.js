import { OpenAPIHono } from '@hono/zod-openapi';

export function createDiaryRoutes() {
  return new OpenAPIHono();
}
