export function takeFocus(view) {
  const previous = document.activeElement;
  view.focus();
  // The page behind a dialog can take the focus again only once it is no longer inert.
  return () => queueMicrotask(() => previous?.focus({ preventScroll: true }));
}
