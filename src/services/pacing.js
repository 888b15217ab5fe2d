const SLICE_MS = 8;
const ITEMS_PER_CHECK = 25;

let restedAt = 0;

/** Lets waiting touches and frames through. */
export async function rest() {
  await new Promise((resolve) => setTimeout(resolve, 0));
  restedAt = performance.now();
}

async function restIfDue() {
  if (performance.now() - restedAt > SLICE_MS) await rest();
}

/** Walks a long list in slices, so that no tap waits for it. */
export async function forEachPaced(items, visit) {
  for (let start = 0; start < items.length; start += ITEMS_PER_CHECK) {
    if (start > 0) await restIfDue();
    items.slice(start, start + ITEMS_PER_CHECK).forEach((item) => visit(item));
  }
}
