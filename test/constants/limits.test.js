import * as serverLimits from '../../server/src/common/limits';
import * as appLimits from '../../src/constants/limits';

it("matches the server's limits", () => {
  expect(serverLimits).toMatchObject({
    MIN_PASSWORD_LENGTH: appLimits.MIN_PASSWORD_LENGTH,
    MAX_PASSWORD_LENGTH: appLimits.MAX_PASSWORD_LENGTH,
    MAX_NAME_LENGTH: appLimits.MAX_NAME_LENGTH,
    MAX_NOTE_LENGTH: appLimits.MAX_NOTE_LENGTH,
    MAX_MESSAGE_LENGTH: appLimits.MAX_MESSAGE_LENGTH,
    MAX_ROUTINE_LENGTH: appLimits.MAX_ROUTINE_LENGTH,
    MAX_FOODS_PER_MEAL: appLimits.MAX_FOODS_PER_MEAL,
    MAX_FOODS_PER_PLAN: appLimits.MAX_FOODS_PER_PLAN,
    MAX_STEPS_PER_PLAN: appLimits.MAX_STEPS_PER_PLAN,
    MAX_REPORT_DAYS: appLimits.MAX_REPORT_DAYS,
  });
});
