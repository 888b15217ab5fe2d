export const SAVE_FAILED = "Couldn't save, try again";
export const SPACE_HINT = 'Storage on this device may be full.';
export const UNREACHABLE =
  "Storage on this device can't be reached, and may be full. Please restart the app.";
export const APP_FAULT = 'This is a fault in the app, not in your phone or your records.';
export const NOT_OPENED = 'It could not be opened';
export const RESTART_HINT = 'Nothing can be saved until you restart the app.';

export const MEDICAL_NOTICE =
  'Coping Skills is a self-care aid. It is not medical care, and it is not a crisis service. ' +
  'If your symptoms are severe or lasting, please see a professional. ' +
  'If you are in danger now, call your local emergency number.';

export const UNREADABLE =
  "Your saved data couldn't be read. Please restart the app. Until then nothing is saved, so that nothing is overwritten.";
