import { getSeedId } from './random.js';

const CLINICIANS = [
  { key: 'dana', name: 'Dana Reyes', title: 'Feeding therapist' },
  { key: 'amir', name: 'Amir Khan', title: 'Dietitian' },
];

const FAMILY_USERS = [
  { key: 'jordan', name: 'Jordan' },
  { key: 'sam', name: 'Sam' },
  { key: 'anika', name: 'Anika' },
  { key: 'maria', name: 'Maria' },
  { key: 'chris', name: 'Chris' },
  { key: 'jonah', name: 'Jonah' },
  { key: 'elena', name: 'Elena' },
  { key: 'marcus', name: 'Marcus' },
  { key: 'visitor', name: null },
];

export const CLINIC = {
  id: getSeedId('clinic'),
  name: 'Willow Feeding Clinic',
  region: 'Oregon',
  replyHours: 'Mon to Fri, 9 to 5',
};

export function getUserId(userKey) {
  return getSeedId('user', userKey);
}

export function getUserRole(userKey) {
  return CLINICIANS.some(({ key }) => key === userKey) ? 'clinician' : 'family';
}

export function buildUserRows(passwordHash) {
  const clinicians = CLINICIANS.map((clinician) => ({ ...clinician, clinicId: CLINIC.id }));
  return [...clinicians, ...FAMILY_USERS].map(({ key, ...user }) => ({
    ...user,
    id: getUserId(key),
    email: `${key}@example.org`,
    role: getUserRole(key),
    passwordHash,
  }));
}
