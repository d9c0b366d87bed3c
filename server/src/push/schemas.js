import { z } from '@hono/zod-openapi';
import { pushPlatformEnum } from '../db/schema/index.js';

const MAX_TOKEN_LENGTH = 1024;
const MAX_BUNDLE_ID_LENGTH = 255;

export const pushConfigSchema = z
  .object({ isGatewayConfigured: z.boolean() })
  .openapi('PushConfig');

export const pushTokenRequestSchema = z
  .object({
    platform: z.enum(pushPlatformEnum.enumValues),
    token: z
      .string()
      .max(MAX_TOKEN_LENGTH)
      .regex(/^[\w:-]+$/)
      .describe("The native device token, from expo-notifications' getDevicePushTokenAsync"),
    bundleId: z
      .string()
      .max(MAX_BUNDLE_ID_LENGTH)
      .regex(/^[\w.-]+$/)
      .nullish()
      .describe("The app's bundle identifier. Required on iOS, where it is the APNs topic."),
  })
  .refine(({ platform, bundleId }) => platform !== 'ios' || Boolean(bundleId), {
    path: ['bundleId'],
    message: 'is required when platform is ios',
  })
  .openapi('PushTokenRequest');
