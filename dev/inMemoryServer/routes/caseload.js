import { getDeviceDate } from '../../../src/utils/deviceTime';
import { normalizeName } from '../../../src/utils/text';
import { ApiError } from '../errors';
import { getPage } from '../pagination';
import { findActivePlanVersion } from './profiles';

/** The real server calculates the figures and review reasons; here they are always empty. */
function toCaseloadItem(db, profile) {
  const { id, displayName, ageBand, subjectType, status, timeZone, activatedDate } = profile;
  return {
    id,
    displayName,
    ageBand,
    subjectType,
    status,
    timeZone,
    activatedDate,
    today: getDeviceDate(),
    activePlanVersion: findActivePlanVersion(db, id),
    lastLogDate: null,
    unreadCount: 0,
    reviewReasons: [],
    practice: { doneCount: 0, scheduledCount: 0, percent: null },
    activity: [],
  };
}

function listCaseload({ db, user, query }) {
  if (user.role !== 'clinician') {
    throw new ApiError(403, 'forbidden');
  }
  const search = normalizeName(query.search ?? '');
  const items = db.profiles
    .filter(({ clinicianIds, status }) => clinicianIds.includes(user.id) && status === query.status)
    .filter(({ displayName }) => normalizeName(displayName).includes(search))
    .map((profile) => toCaseloadItem(db, profile));
  return {
    status: 200,
    body: { ...getPage(items, query), totalCount: items.length, reviewCount: 0 },
  };
}

export const caseloadRoutes = {
  'GET /caseload': listCaseload,
};
