export const TEST_PASSWORD = 'sideplate-demo-password';

export const TEST_LOGINS = [
  { email: 'dana@example.org', description: 'Clinician: feeding therapist with the full caseload' },
  { email: 'amir@example.org', description: 'Clinician: dietitian with part of the caseload' },
  { email: 'jordan@example.org', description: 'Caregiver of the siblings Milo and Zoë' },
  { email: 'sam@example.org', description: 'Second caregiver of Milo and Zoë' },
  { email: 'jonah@example.org', description: 'Teen on a self profile' },
  { email: 'elena@example.org', description: 'Adult on a self profile' },
  { email: 'maria@example.org', description: 'Caregiver of Theo, who has no plan yet' },
  { email: 'chris@example.org', description: 'Caregiver of Oscar, whose profile is archived' },
  { email: 'visitor@example.org', description: 'Account with no profile' },
];
