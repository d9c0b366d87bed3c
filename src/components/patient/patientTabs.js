import { PatientDiaryTab } from '../patientTabs/PatientDiaryTab';
import { PatientFoodsTab } from '../patientTabs/PatientFoodsTab';
import { PatientLogsTab } from '../patientTabs/PatientLogsTab';
import { PatientWeekTab } from '../patientTabs/PatientWeekTab';

/** The body of each segment of the Patient screen, in order. Each takes `profile`. */
export const PATIENT_TABS = {
  week: PatientWeekTab,
  logs: PatientLogsTab,
  diary: PatientDiaryTab,
  foods: PatientFoodsTab,
};
