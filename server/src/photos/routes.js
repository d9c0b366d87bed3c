import { OpenAPIHono } from '@hono/zod-openapi';

export function createPhotoRoutes() {
  return new OpenAPIHono();
}
