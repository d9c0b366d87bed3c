import * as serverLimits from '../../server/src/common/limits';
import * as appLimits from '../../src/constants/limits';

// The server declares these outside its limits module, or does not enforce them.
const UNSHARED_NAMES = [
  'SIGN_IN_CODE_LENGTH',
  'INVITE_CODE_LENGTH',
  'MAX_TAGS_PER_ENTRY',
  'ENTRY_WINDOW_DAYS',
];
const SHARED_LIMITS = Object.entries(appLimits).filter(([name]) => !UNSHARED_NAMES.includes(name));

it.each(SHARED_LIMITS)("has the server's value of %s", (name, value) => {
  expect(serverLimits).toHaveProperty(name, value);
});
