import AppText from '../../../components/ui/AppText';

/** A quiet line in a card. With no text it takes no room. */
export default function Note({ children, ...props }) {
  if (!children) return null;
  return (
    <AppText variant="small" shade="muted" {...props}>
      {children}
    </AppText>
  );
}
