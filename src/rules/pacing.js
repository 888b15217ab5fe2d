// A tap waits for whatever holds the JS thread, so long work is done in slices.
const SLICE_MS = 6;
const ITEMS_PER_CHECK = 20;
const RUN_LENGTH = 100;

let yieldedAt = 0;

/** Lets waiting touches and frames through. */
export async function yieldToUi() {
  await new Promise((resolve) => setTimeout(resolve, 0));
  yieldedAt = performance.now();
}

/**
 * Awaits `visit(run, start)` for each run of items, and yields whenever a slice of time is used up.
 */
export async function forEachRunPaced(items, visit, runLength = RUN_LENGTH) {
  for (let start = 0; start < items.length; start += runLength) {
    if (start > 0 && performance.now() - yieldedAt > SLICE_MS) await yieldToUi();
    await visit(items.slice(start, start + runLength), start);
  }
}

/** The same, with a `visit(item, index)` that is not awaited. */
export const forEachPaced = (items, visit, itemsPerCheck = ITEMS_PER_CHECK) =>
  forEachRunPaced(
    items,
    (run, start) => run.forEach((item, index) => visit(item, start + index)),
    itemsPerCheck,
  );
