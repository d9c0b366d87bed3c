/** The body of each segment of the Patient screen, in order. Each takes `profile`. */
export const PATIENT_TABS = {
  week: () => null,
  logs: () => null,
  diary: () => null,
  foods: () => null,
};
