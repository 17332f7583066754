import accounts from './accounts.json';
import alerts from './alerts.json';
import comments from './comments.json';
import common from './common.json';
import composer from './composer.json';
import contact from './contact.json';
import drafts from './drafts.json';
import errors from './errors.json';
import followUps from './followUps.json';
import inbox from './inbox.json';
import onboarding from './onboarding.json';
import search from './search.json';
import settings from './settings.json';
import signIn from './signIn.json';
import snooze from './snooze.json';
import suggestions from './suggestions.json';
import team from './team.json';
import thread from './thread.json';

export const en = {
  accounts,
  alerts,
  comments,
  common,
  composer,
  contact,
  drafts,
  errors,
  followUps,
  inbox,
  onboarding,
  search,
  settings,
  signIn,
  snooze,
  suggestions,
  team,
  thread,
};
