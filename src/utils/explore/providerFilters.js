export const EMPTY_FILTERS = { search: '', specialty: '', region: '', isTelehealthOnly: false };

/** Returns the query parameters of GET /providers, without those of unset filters. */
export function toProviderParams({ search, specialty, region, isTelehealthOnly }) {
  const params = { search: search.trim(), specialty, region, telehealth: isTelehealthOnly };
  return Object.fromEntries(Object.entries(params).filter(([, value]) => Boolean(value)));
}

export function hasActiveFilter(filters) {
  return Object.keys(toProviderParams(filters)).length > 0;
}
