import AppText from './AppText';

/** Level 1 is a screen's title, and level 2 a section's. */
export default function Heading({ level = 1, ...props }) {
  return (
    <AppText
      role="heading"
      aria-level={level}
      variant={level === 1 ? 'title' : 'strong'}
      {...props}
    />
  );
}
