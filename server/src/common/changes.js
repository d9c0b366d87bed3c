/** Tells whether a PATCH body sets any field. Drizzle throws on an update that sets none. */
export function hasChanges(changes) {
  return Object.values(changes).some((value) => value !== undefined);
}
