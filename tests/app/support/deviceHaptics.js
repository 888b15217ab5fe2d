// expo-haptics' native module. Android has one motor, and each call cuts off the one before it.
const ANDROID_MS = { impactAsync: 43, notificationAsync: 180, performHapticsAsync: 10 };

export const motor = {
  reset() {
    this.played = [];
    this.isMissing = false;
  },
};

const play = (method) => async (style) => {
  const last = motor.played.at(-1);
  if (process.env.EXPO_OS === 'android' && last && Date.now() < last.endsAt) last.wasCutOff = true;
  motor.played.push({ method, style, endsAt: Date.now() + ANDROID_MS[method] });
  if (motor.isMissing) throw new Error('This device has no haptics.');
};

export default Object.fromEntries(Object.keys(ANDROID_MS).map((method) => [method, play(method)]));
