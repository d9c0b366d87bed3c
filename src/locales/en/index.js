import auth from './auth.json';
import caseload from './caseload.json';
import common from './common.json';
import connect from './connect.json';
import diary from './diary.json';
import errors from './errors.json';
import explore from './explore.json';
import foods from './foods.json';
import history from './history.json';
import invites from './invites.json';
import levels from './levels.json';
import meals from './meals.json';
import messages from './messages.json';
import notifications from './notifications.json';
import outbox from './outbox.json';
import patient from './patient.json';
import photos from './photos.json';
import plan from './plan.json';
import practice from './practice.json';
import recovery from './recovery.json';
import report from './report.json';
import scores from './scores.json';
import settings from './settings.json';
import tabs from './tabs.json';
import today from './today.json';
import week from './week.json';

export const en = {
  auth,
  caseload,
  common,
  connect,
  diary,
  errors,
  explore,
  foods,
  history,
  invites,
  levels,
  meals,
  messages,
  notifications,
  outbox,
  patient,
  photos,
  plan,
  practice,
  recovery,
  report,
  scores,
  settings,
  tabs,
  today,
  week,
};
