import articles from './en/articles.json';
import auth from './en/auth.json';
import checkIns from './en/checkIns.json';
import common from './en/common.json';
import devices from './en/devices.json';
import doses from './en/doses.json';
import events from './en/events.json';
import health from './en/health.json';
import history from './en/history.json';
import importing from './en/importing.json';
import insights from './en/insights.json';
import medications from './en/medications.json';
import profile from './en/profile.json';
import reminders from './en/reminders.json';
import report from './en/report.json';
import sync from './en/sync.json';
import timer from './en/timer.json';
import today from './en/today.json';

export const ENGLISH_RESOURCES = {
  articles,
  auth,
  checkIns,
  common,
  devices,
  doses,
  events,
  health,
  history,
  importing,
  insights,
  medications,
  profile,
  reminders,
  report,
  sync,
  timer,
  today,
};
