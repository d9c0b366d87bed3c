/** For the browser and the tests, which have no app switcher. */
export const noopAppSwitcherProtection = {
  enableProtection: async () => {},
  disableProtection: async () => {},
};
