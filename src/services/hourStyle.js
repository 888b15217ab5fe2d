import { getCalendars } from 'expo-localization';

export const uses24HourClock = () => getCalendars()[0].uses24hourClock;
