// expo-localization reads a property that browsers have dropped, and so gives null.
const { hour12 } = new window.Intl.DateTimeFormat(navigator.language, {
  hour: 'numeric',
}).resolvedOptions();

export const uses24HourClock = () => !hour12;
