// The native modules of expo-keep-awake and expo-screen-capture.
export const display = { awakeTags: new Set(), isSecure: false };

export const keepAwake = {
  activate: async (tag) => void display.awakeTags.add(tag),
  deactivate: async (tag) => void display.awakeTags.delete(tag),
};

export const screenCapture = {
  preventScreenCapture: async () => void (display.isSecure = true),
  allowScreenCapture: async () => void (display.isSecure = false),
};
