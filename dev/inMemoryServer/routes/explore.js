import { normalizeName } from '../../../src/utils/text';
import { getPage } from '../pagination';

function listResources({ db, query }) {
  return { status: 200, body: getPage(db.resources, query) };
}

function isProviderMatch(provider, { search = '', specialty, region, telehealth }) {
  return (
    normalizeName(provider.name).includes(normalizeName(search)) &&
    (!specialty || provider.specialties.includes(specialty)) &&
    (!region || provider.region === region) &&
    (telehealth === undefined || provider.telehealth === telehealth)
  );
}

function listProviders({ db, query }) {
  const matches = db.providers.filter((provider) => isProviderMatch(provider, query));
  const body = {
    ...getPage(matches, query),
    totalCount: matches.length,
    specialties: [...new Set(db.providers.flatMap(({ specialties }) => specialties))],
    regions: [...new Set(db.providers.map(({ region }) => region))],
  };
  return { status: 200, body };
}

export const exploreRoutes = {
  'GET /resources': listResources,
  'GET /providers': listProviders,
};
