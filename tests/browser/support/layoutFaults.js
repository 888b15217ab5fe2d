/** Runs in the page. Lists small targets, clipped text, and main buttons that need a scroll. */
export default function layoutFaults() {
  const COLUMN = 480;
  const left = Math.max(0, (window.innerWidth - COLUMN) / 2) - 1;
  const right = window.innerWidth - left;
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );
  // A row of Records is single lines, and its record has the rest.
  const endsInDots = (element) => getComputedStyle(element).textOverflow === 'ellipsis';
  const scrollsSideways = (element) => {
    const group = element.closest('[role=radiogroup]');
    return group && getComputedStyle(group).overflowX === 'auto';
  };
  const report = (fault, selector, isFaulty) =>
    shown(selector)
      .filter((element) => isFaulty(element.getBoundingClientRect(), element))
      .map((element) => `${fault}: ${element.ariaLabel ?? element.textContent}`);

  return [
    ...report(
      'small',
      'button, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=slider]',
      (box) => Math.min(box.width, box.height) < 43.9,
    ),
    ...report(
      'clipped',
      '[dir=auto]:not(input, textarea)',
      (box, element) =>
        (!scrollsSideways(element) && (box.left < left || box.right > right)) ||
        (element.scrollWidth > element.clientWidth + 1 && !endsInDots(element)),
    ),
    ...report(
      'out of reach',
      // An import's choices and the wipe's Continue come after their warnings: see fit.spec.js.
      ['next', 'start', 'another', 'save', 'cancel']
        .map((id) => `[data-testid=${id}]`)
        .concat('[role=dialog] [data-testid=confirm]')
        .join(),
      (box) => box.top < 0 || box.bottom > window.innerHeight,
    ),
  ];
}
