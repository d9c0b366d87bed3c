import { z } from 'zod';

function createUrlSchema(protocol, example) {
  return z.url({ protocol, error: `must be a URL such as ${example}` });
}

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('must be set')
    .regex(/^postgres(ql)?:\/\//, 'must be a URL such as postgres://user:password@host/database'),
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@host:465'),
  MAIL_FROM: z.string('must be set').includes('@', 'must contain an email address'),
  PUBLIC_URL: createUrlSchema(/^https?$/, 'https://sideplate.example.org'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PUSH_GATEWAY_URL: createUrlSchema(/^https?$/, 'http://localhost:8088').optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('info'),
});

export class ConfigError extends Error {}

/** Empty variables count as unset. Errors omit the values, because URLs contain passwords. */
function parseEnvironment(schema, environment) {
  const entries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    const descriptions = result.error.issues.map((issue) => `${issue.path[0]}: ${issue.message}`);
    throw new ConfigError(`Invalid configuration. ${descriptions.join('; ')}`);
  }
  return result.data;
}

/** Throws a ConfigError that names every missing or invalid variable. */
export function loadConfig(environment) {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    publicUrl: variables.PUBLIC_URL,
    host: variables.HOST,
    port: variables.PORT,
    pushGatewayUrl: variables.PUSH_GATEWAY_URL,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    logLevel: variables.LOG_LEVEL,
  };
}

/** For commands that need only the database. */
export function loadDatabaseUrl(environment) {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
