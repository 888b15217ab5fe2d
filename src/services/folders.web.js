// A browser's download goes where the browser puts it.
export const OFFERS_FOLDER = false;

export const wasPickerLost = async () => false;
