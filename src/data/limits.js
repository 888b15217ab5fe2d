export const MB = 1_000_000;

export const MAX_LEVEL = 100;
// A feeling is mild below the first of these levels, and heavy or still strong from the others on.
export const MILD_BELOW = 40;
export const HEAVY = 50;
export const STILL_STRONG = 80;
export const MAX_NAME_LENGTH = 20;
export const MAX_NOTE_LENGTH = 100;
export const MAX_ICON_LENGTH = 50;
export const MAX_ACTIVE_COPINGS = 30;
export const MAX_COPINGS_PER_SESSION = 100;

// Android writes a value of over about 2 MB and can then never read it.
export const MAX_VALUE_BYTES = 1.5 * MB;
export const MAX_FILE_BYTES = 50 * MB;
export const MAX_EXPORT_BYTES = 40 * MB;
