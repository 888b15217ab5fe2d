import AppText from './ui/AppText';

export default function LevelChange({ session: { before, after }, unit = '', ...props }) {
  return (
    <AppText variant="strong" accessibilityLabel={`from ${before}% to ${after}%`} {...props}>
      {`${before}${unit} → ${after}${unit}`}
    </AppText>
  );
}
