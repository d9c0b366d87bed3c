import { randomUUID } from 'node:crypto';

export function createResource(server, fields) {
  const resource = {
    id: randomUUID(),
    slug: `article-${server.db.resources.length}`,
    title: 'Who is on a feeding team',
    topic: 'Finding care',
    minutes: 3,
    body: 'Care often comes from a team.',
    publishedAt: '2026-01-05T09:00:00.000Z',
    ...fields,
  };
  server.db.resources.push(resource);
  return resource;
}

export function createProvider(server, fields) {
  const provider = {
    id: randomUUID(),
    name: 'Willow Clinic',
    specialties: ['Feeding therapy'],
    region: 'Oregon',
    telehealth: false,
    phone: '(202) 555-0110',
    email: 'willow@example.org',
    website: 'https://willow.example.org',
    ...fields,
  };
  server.db.providers.push(provider);
  return provider;
}
