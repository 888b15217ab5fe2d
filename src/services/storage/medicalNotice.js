import { readKey, writeKey } from './device';
import { NOTICE_SEEN } from './keys';

export const readNoticeSeen = async () => (await readKey(NOTICE_SEEN)) !== null;
export const writeNoticeSeen = () => writeKey(NOTICE_SEEN, 'true');
