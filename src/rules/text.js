/** The length of a name or a note: Unicode code points, without the space around it. */
export const lengthOf = (text) => [...text.trim()].length;

export const tidyNote = (text) => text?.trim() || null;

/** Applies an edit up to `limit`. What does not fit is cut from the insertion, never from old text. */
export function fitEdit(previous, edited, limit) {
  if (lengthOf(edited) <= limit) return edited;

  const old = [...previous];
  const typed = [...edited];
  let kept = 0;
  while (kept < old.length && old.at(-1 - kept) === typed.at(-1 - kept)) kept += 1;

  const tail = old.slice(old.length - kept).join('');
  const head = typed.slice(0, Math.min(typed.length - kept, old.length + limit));
  while (head.length > 0 && lengthOf(head.join('') + tail) > limit) head.pop();
  return head.join('') + tail;
}

export const utf8Size = (text) => new TextEncoder().encode(text).length;
