import { addDays } from 'date-fns/addDays';
import { CLINIC, getUserId } from './accounts.js';

const INTAKE_DAYS_AGO = 60;
const REVIEW_DAYS_AGO = [15, 8, 5, 1];
const REVIEW_ACTIONS = ['getWeek', 'listHistory', 'listDiaryEntries'];

function buildAuditEventRows(patient, calendar) {
  return REVIEW_DAYS_AGO.filter((daysAgo) => daysAgo < patient.activatedDaysAgo).flatMap(
    (daysAgo, reviewIndex) =>
      REVIEW_ACTIONS.map((action, actionIndex) => ({
        userId: getUserId(patient.clinicians[reviewIndex % patient.clinicians.length]),
        userRole: 'clinician',
        profileId: patient.id,
        action,
        isWrite: false,
        isAllowed: true,
        occurredAt: calendar.getInstant(daysAgo, `09:3${actionIndex}`),
      })),
  );
}

export function buildProfileRows(patient, calendar) {
  const { id: profileId, activatedDaysAgo } = patient;
  return {
    profiles: [
      {
        id: profileId,
        clinicId: CLINIC.id,
        displayName: patient.displayName,
        subjectType: patient.subjectType,
        ageBand: patient.ageBand,
        status: patient.status,
        timeZone: calendar.timeZone,
        activatedDate: patient.status === 'invited' ? null : calendar.getDate(activatedDaysAgo),
        safetyNote: patient.safetyNote,
        planRevision: patient.publishedDaysAgo.length,
        createdAt: calendar.getInstant(INTAKE_DAYS_AGO, '09:00'),
      },
    ],
    profileClinicians: patient.clinicians.map((userKey, index) => ({
      profileId,
      userId: getUserId(userKey),
      createdAt: calendar.getInstant(INTAKE_DAYS_AGO - index, '09:00'),
    })),
    profileMembers: patient.members.map((userKey) => ({
      profileId,
      userId: getUserId(userKey),
      joinedAt: calendar.getInstant(activatedDaysAgo, '07:00'),
      visibleAfterSequence: 0,
    })),
    invites: patient.invites.map(({ code, createdDaysAgo, expiresInDays }) => ({
      code,
      profileId,
      createdBy: getUserId(patient.clinicians[0]),
      createdAt: calendar.getInstant(createdDaysAgo, '10:00'),
      expiresAt: addDays(calendar.now, expiresInDays),
    })),
    auditEvents: buildAuditEventRows(patient, calendar),
  };
}
