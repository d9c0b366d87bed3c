import { OpenAPIHono } from '@hono/zod-openapi';

export function createReportRoutes() {
  return new OpenAPIHono();
}
