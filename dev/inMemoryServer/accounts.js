import { randomUUID } from 'node:crypto';

export function insertUser(db, fields) {
  const user = {
    id: randomUUID(),
    role: 'family',
    name: null,
    title: null,
    hasPassword: false,
    clinic: null,
    ...fields,
  };
  db.users.push(user);
  return user;
}

/** Returns the response of POST /auth/verify. */
export function createSession(db, user) {
  const token = randomUUID();
  db.userIdsByToken.set(token, user.id);
  return { token, user };
}

export function findSessionUser(db, token) {
  return db.users.find((user) => user.id === db.userIdsByToken.get(token));
}

export function toMember(user) {
  return { id: user.id, name: user.name, email: user.email, joinedAt: new Date().toISOString() };
}
