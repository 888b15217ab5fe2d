// A tap waits for whatever holds the JS thread, so long work is done in slices.
const SLICE_MS = 6;
const ITEMS_PER_CHECK = 20;

let yieldedAt = 0;

/** Lets waiting touches and frames through. */
export async function yieldToUi() {
  await new Promise((resolve) => setTimeout(resolve, 0));
  yieldedAt = performance.now();
}

/** Calls `visit(item, index)` for each, and yields whenever a slice of time is used up. */
export async function forEachPaced(items, visit, itemsPerCheck = ITEMS_PER_CHECK) {
  for (let start = 0; start < items.length; start += itemsPerCheck) {
    if (start > 0 && performance.now() - yieldedAt > SLICE_MS) await yieldToUi();
    items.slice(start, start + itemsPerCheck).forEach((item, index) => visit(item, start + index));
  }
}
