// Which of a guide's cues is due, as an index.

/** The cues go round, but for a first one that `opens` the guide. */
export function nextCue(cues, index) {
  if (index + 1 < cues.length) return index + 1;
  return cues[0].opens ? 1 : 0;
}

/** After a dialog or another app, breathing starts afresh, and nobody is sent off a second time. */
export function cueOnReturn(cues, index) {
  if (cues.some(({ breath }) => breath)) return 0;
  return cues[index].opens ? nextCue(cues, index) : index;
}
