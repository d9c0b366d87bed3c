import { describe, expect, it } from 'vitest';
import { loadConfig } from '../src/config.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://db.example.org/sideplate',
  SMTP_URL: 'smtps://smtp.example.org',
  MAIL_FROM: 'Sideplate <no-reply@example.org>',
  PUBLIC_URL: 'https://sideplate.example.org',
};

describe('loadConfig', () => {
  it('applies defaults to unset and empty optional variables', () => {
    const config = loadConfig({ ...ENVIRONMENT, PORT: '', PUSH_GATEWAY_URL: '' });

    expect(config).toMatchObject({
      host: '127.0.0.1',
      port: 3000,
      pushGatewayUrl: undefined,
      trustedProxyCount: 0,
    });
  });

  it('names every missing variable', () => {
    expect(() => loadConfig({})).toThrow(/DATABASE_URL.*SMTP_URL.*MAIL_FROM.*PUBLIC_URL/);
  });

  it.each([
    ['DATABASE_URL', 'mysql://db.example.org/sideplate'],
    ['SMTP_URL', 'smtp.example.org'],
    ['PUBLIC_URL', 'sideplate.example.org'],
    ['PORT', '70000'],
    ['TRUSTED_PROXY_COUNT', 'true'],
  ])('rejects %s=%s', (variable, value) => {
    expect(() => loadConfig({ ...ENVIRONMENT, [variable]: value })).toThrow(variable);
  });
});
