export const COPINGS = 'copings';
export const SESSIONS = 'sessions';
export const NOTICE_SEEN = 'noticeSeen';

// A change to both lists is written here first. These two count only if both read whole.
export const NEXT_COPINGS = 'next.copings';
export const NEXT_SESSIONS = 'next.sessions';

export const PAGE_PREFIX = 'sessions.page.';
export const SET_ASIDE_PREFIX = 'setAside.';

export const isPageKey = (key) => typeof key === 'string' && key.startsWith(PAGE_PREFIX);
export const isSetAsideKey = (key) => key.startsWith(SET_ASIDE_PREFIX);
