import { getSeedId } from '../random.js';
import { noor, oscar, theo } from './intakeAndArchive.js';
import { milo } from './milo.js';
import { priya, zoe } from './children.js';
import { elena, jonah, marcus } from './selfProfiles.js';

const DEFAULTS = {
  status: 'active',
  members: [],
  invites: [],
  publishedDaysAgo: [],
  steps: [],
  meals: [],
  completions: [],
  diaryEntries: [],
  messages: [],
  unreadCountByUser: {},
};

/**
 * The fictional patients. Users are referenced by key, foods by name and steps by title.
 *
 * - `publishedDaysAgo` has one item per plan version. A food or step is in every version from
 *   `firstVersion` to `lastVersion`. A food without a `category` was typed by the family.
 * - `levelByDaysAgo` is the level that a food reaches from that day on; the default is 5.
 * - `history` parameterizes the generated entries. `meals`, `completions` and `diaryEntries` are
 *   fixed entries, which replace the generated ones that they collide with.
 * - A message is [daysAgo, time, sender, body].
 */
export const PATIENTS = [milo, zoe, priya, jonah, elena, marcus, theo, noor, oscar].map(
  (patient) => ({ ...DEFAULTS, ...patient, id: getSeedId('profile', patient.displayName) }),
);
