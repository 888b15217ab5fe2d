// A browser's `fontScale` is always 1. Its text size is that of the page's root.
export const textScaleOf = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
