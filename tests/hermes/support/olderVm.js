/* eslint-disable no-extend-native -- These are built into a phone's Hermes, not the packaged one. */
Object.defineProperty(Array.prototype, 'at', {
  value(index) {
    return this[index < 0 ? this.length + index : index];
  },
});

globalThis.TextEncoder = class {
  encode(text) {
    const bytes = unescape(encodeURIComponent(text));
    return new Uint8Array(bytes.length).map((_, index) => bytes.charCodeAt(index));
  }
};
