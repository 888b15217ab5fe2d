import AsyncStorage from '@react-native-async-storage/async-storage';

import { NOTICE_SEEN } from './keys';

export const readNoticeSeen = async () => (await AsyncStorage.getItem(NOTICE_SEEN)) !== null;
export const writeNoticeSeen = () => AsyncStorage.setItem(NOTICE_SEEN, 'true');
