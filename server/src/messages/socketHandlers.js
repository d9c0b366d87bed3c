export function createMessageSocketHandlers() {
  return {};
}
