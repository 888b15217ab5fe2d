// The device's display and its settings, and the native modules that change them.
export const display = { awakeTags: new Set(), isSecure: false, is24Hour: true };

export const keepAwake = {
  activate: async (tag) => void display.awakeTags.add(tag),
  deactivate: async (tag) => void display.awakeTags.delete(tag),
};

export const screenCapture = {
  preventScreenCapture: async () => void (display.isSecure = true),
  allowScreenCapture: async () => void (display.isSecure = false),
};
