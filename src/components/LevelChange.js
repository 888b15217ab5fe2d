import AppText from './ui/AppText';

export default function LevelChange({ session: { before, after }, unit = '' }) {
  return (
    <AppText variant="strong" accessibilityLabel={`from ${before}% to ${after}%`}>
      {`${before}${unit} → ${after}${unit}`}
    </AppText>
  );
}
