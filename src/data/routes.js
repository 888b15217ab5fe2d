// The session's routes are named in steps.js.
export const ROUTES = {
  TABS: 'tabs',
  MANAGER: 'manager',
  COPING_FORM: 'copingForm',
  RECORD: 'record',
  WIPE: 'wipe',
};

export const TABS = { POFU: 'pofu', RECORDS: 'records', STATS: 'stats', ABOUT: 'about' };
