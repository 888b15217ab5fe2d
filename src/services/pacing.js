const SLICE_MS = 8;
const ITEMS_PER_CHECK = 25;

let yieldedAt = 0;

/** Lets waiting touches and frames through. */
export async function yieldToUi() {
  await new Promise((resolve) => setTimeout(resolve, 0));
  yieldedAt = performance.now();
}

async function yieldIfDue() {
  if (performance.now() - yieldedAt > SLICE_MS) await yieldToUi();
}

/** Walks a long list in slices, so that no tap waits for it. */
export async function forEachPaced(items, visit) {
  for (let start = 0; start < items.length; start += ITEMS_PER_CHECK) {
    if (start > 0) await yieldIfDue();
    items.slice(start, start + ITEMS_PER_CHECK).forEach((item) => visit(item));
  }
}
