import { randomUUID } from 'node:crypto';
import { getSuccessBody } from './responses.js';

/** Sends an entry that was written on the evening of its `date`, and returns the response. */
export function putDiaryEntry(client, profile, { date = '2027-01-13', ...overrides } = {}) {
  return client.put(`/diary/${date}`, {
    id: randomUUID(),
    profileId: profile.id,
    score: 3,
    tags: [],
    recordedAt: `${date}T19:00:00Z`,
    ...overrides,
  });
}

export async function createDiaryEntries(client, profile, scoreByDate) {
  for (const [date, score] of Object.entries(scoreByDate)) {
    await getSuccessBody(putDiaryEntry(client, profile, { date, score }));
  }
}
