// Chrome starts a fling from a quick drag even where nothing scrolls, and then spends the next tap
// on stopping it.
export function preventFling(element) {
  element?.addEventListener('touchmove', preventDefault, { passive: false });
}

function preventDefault(event) {
  event.preventDefault();
}
