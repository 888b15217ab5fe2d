// What React Native and Expo add to the engine.
import { TextDecoder } from 'expo/src/winter/TextDecoder';

globalThis.TextDecoder = TextDecoder;
globalThis.performance = { now: Date.now };
// A fault that the app reports spoils the output, and so fails the test.
globalThis.__DEV__ = true;
globalThis.console = { error: (error) => globalThis.print(error.stack) };
