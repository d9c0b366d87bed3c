import { writeFile } from 'node:fs/promises';
import { createApp } from '../app.js';
import { systemClock } from '../common/clock.js';
import { createLogger } from '../common/logger.js';
import { createDatabase } from '../db/database.js';

const OUTPUT_URL = new URL('../../openapi.json', import.meta.url);

// No handler runs, so the pool never connects and the other dependencies are not needed.
const logger = createLogger();
const app = createApp({ db: createDatabase({ logger }), clock: systemClock, logger });

app.openAPIRegistry.registerComponent('securitySchemes', 'sessionToken', {
  type: 'http',
  scheme: 'bearer',
});
const document = app.getOpenAPI31Document({
  openapi: '3.1.0',
  info: { title: 'Sideplate API', version: '1.0.0' },
  security: [{ sessionToken: [] }],
});

await writeFile(OUTPUT_URL, `${JSON.stringify(document, null, 2)}\n`);
