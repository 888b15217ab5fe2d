/** The length of a name or a note: Unicode code points, without the space around it. */
export const lengthOf = (text) => [...text.trim()].length;

export const tidyNote = (text) => text?.trim() || null;

/** Applies an edit up to `limit`. What does not fit is cut from the insertion, never from old text. */
export function fitEdit(previous, edited, limit) {
  if (lengthOf(edited) <= limit) return edited;

  const old = [...previous];
  const typed = [...edited];
  let start = 0;
  while (start < old.length && old[start] === typed[start]) start += 1;
  let end = 0;
  while (start + end < old.length && old.at(-1 - end) === typed.at(-1 - end)) end += 1;

  const inserted = typed.slice(start, typed.length - end).slice(0, limit);
  const result = () =>
    [...old.slice(0, start), ...inserted, ...old.slice(old.length - end)].join('');
  while (inserted.length > 0 && lengthOf(result()) > limit) inserted.pop();
  return result();
}

export const utf8Size = (text) => new TextEncoder().encode(text).length;
