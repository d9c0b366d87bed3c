export function getSessionRoom(sessionId) {
  return `session:${sessionId}`;
}

export function getUserRoom(userId) {
  return `user:${userId}`;
}
