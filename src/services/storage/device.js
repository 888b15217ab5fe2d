// The app's only calls to AsyncStorage, so that no other error can pass for a full disk.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { SPACE_HINT, UNREACHABLE } from '../../data/messages';
import { onDevice } from '../failures';

export const listKeys = () => onDevice(UNREACHABLE, () => AsyncStorage.getAllKeys());
export const readKey = (key) => onDevice(UNREACHABLE, () => AsyncStorage.getItem(key));
export const writeKey = (key, text) => onDevice(SPACE_HINT, () => AsyncStorage.setItem(key, text));
export const removeKey = (key) => onDevice(SPACE_HINT, () => AsyncStorage.removeItem(key));
