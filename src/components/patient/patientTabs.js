import { PatientDiaryTab } from './PatientDiaryTab';
import { PatientFoodsTab } from './PatientFoodsTab';
import { PatientLogsTab } from './PatientLogsTab';
import { PatientWeekTab } from './PatientWeekTab';

/** The body of each segment of the Patient screen, in order. Each takes `profile`. */
export const PATIENT_TABS = {
  week: PatientWeekTab,
  logs: PatientLogsTab,
  diary: PatientDiaryTab,
  foods: PatientFoodsTab,
};
