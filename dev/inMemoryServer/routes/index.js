import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { caseloadRoutes } from './caseload';
import { completionRoutes } from './completions';
import { diaryRoutes } from './diary';
import { exploreRoutes } from './explore';
import { foodProgressRoutes } from './foodProgress';
import { foodRoutes } from './foods';
import { healthRoutes } from './health';
import { historyRoutes } from './history';
import { inviteRoutes } from './invites';
import { mealLogRoutes } from './mealLogs';
import { messageRoutes, messageSocketHandlers } from './messages';
import { photoRoutes } from './photos';
import { planRoutes } from './plans';
import { planTemplateRoutes } from './planTemplates';
import { profileRoutes } from './profiles';
import { pushRoutes } from './push';
import { todayRoutes } from './today';
import { weekRoutes } from './week';

/**
 * Handlers by method and OpenAPI path. A handler takes
 * `{ db, user, token, params, query, body, publishEvent }`, and returns `{ status, body }` or
 * throws an ApiError.
 */
export const routes = {
  ...accountRoutes,
  ...authRoutes,
  ...caseloadRoutes,
  ...completionRoutes,
  ...diaryRoutes,
  ...exploreRoutes,
  ...foodProgressRoutes,
  ...foodRoutes,
  ...healthRoutes,
  ...historyRoutes,
  ...inviteRoutes,
  ...mealLogRoutes,
  ...messageRoutes,
  ...photoRoutes,
  ...planRoutes,
  ...planTemplateRoutes,
  ...profileRoutes,
  ...pushRoutes,
  ...todayRoutes,
  ...weekRoutes,
};

export const PUBLIC_ROUTES = ['GET /health', 'POST /auth/request', 'POST /auth/verify'];

/**
 * Handlers of the events that a client emits, by event name. A handler takes
 * `{ db, user, body, publishEvent }` and returns the acknowledgement.
 */
export const socketHandlers = messageSocketHandlers;
