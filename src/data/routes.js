export const ROUTES = {
  TABS: 'tabs',
  STRENGTH: 'strength',
  COPING: 'coping',
  GUIDE: 'guide',
  RECHECK: 'recheck',
  RESULT: 'result',
  MANAGER: 'manager',
  COPING_FORM: 'copingForm',
  RECORD: 'record',
  WIPE: 'wipe',
};

export const TABS = { POFU: 'pofu', RECORDS: 'records', STATS: 'stats', ABOUT: 'about' };
