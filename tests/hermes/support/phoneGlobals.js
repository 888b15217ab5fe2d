// What React Native and Expo add to the engine.
import { TextDecoder } from 'expo/src/winter/TextDecoder';

globalThis.TextDecoder = TextDecoder;
globalThis.performance = { now: Date.now };
