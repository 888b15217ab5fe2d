import { MAX_ACTIVE_COPINGS } from '../../data/limits';
import { Refusal } from '../errors';
import { nameProblem, namesakeOf } from './names';

export const inOrder = (copings) => [...copings].sort((a, b) => a.order - b.order);
export const activeCopings = (copings) => inOrder(copings.filter(({ archived }) => !archived));
export const isFull = (copings) => activeCopings(copings).length >= MAX_ACTIVE_COPINGS;

const renumber = (copings) => copings.map((coping, order) => ({ ...coping, order }));

export const appendCopings = (copings, added) =>
  added.length > 0 ? renumber([...inOrder(copings), ...added]) : copings;

function requireFreeSlot(copings) {
  if (isFull(copings)) {
    throw new Refusal(
      `You can have up to ${MAX_ACTIVE_COPINGS} copings. Archive one to make room.`,
    );
  }
}

const change = (copings, id, fields) =>
  copings.map((coping) => (coping.id === id ? { ...coping, ...fields } : coping));

/**
 * Adds the coping, or edits the one with its id, but for its place, its date and whether it is
 * archived.
 */
export function putCoping(copings, coping) {
  const { id, order, archived, createdAt, ...edited } = coping;
  const problem = nameProblem(coping, copings);
  if (problem) throw new Refusal(problem);

  const fields = { ...edited, name: edited.name.trim() };
  if (copings.some((stored) => stored.id === id)) return change(copings, id, fields);
  requireFreeSlot(copings);
  return appendCopings(copings, [{ id, ...fields, order: 0, archived: false, createdAt }]);
}

export const archiveCoping = (copings, id) => change(copings, id, { archived: true });

export function restoreCoping(copings, id) {
  const restored = copings.find((coping) => coping.id === id);
  if (!restored?.archived) return copings;
  if (namesakeOf(restored, activeCopings(copings)))
    throw new Refusal('You already have a coping with this name. Rename one of them first.');
  requireFreeSlot(copings);
  return change(copings, id, { archived: false });
}

/** Swaps an active coping with the active one before it (-1) or after it (1). */
export function moveCoping(copings, id, direction) {
  const active = activeCopings(copings);
  const moved = active.find((coping) => coping.id === id);
  const neighbour = moved && active[active.indexOf(moved) + direction];
  if (!neighbour) return copings;

  const swap = new Map([
    [moved, neighbour],
    [neighbour, moved],
  ]);
  return renumber(inOrder(copings).map((coping) => swap.get(coping) ?? coping));
}

/** Whether a record or the session in progress, if there is one, needs the coping's name. */
export function isCopingUsed(id, sessions, draft) {
  const usesIt = (session) => session?.copingIds.includes(id);
  return usesIt(draft) || sessions.some(usesIt);
}

export const deleteCoping = (copings, id, sessions, draft) =>
  isCopingUsed(id, sessions, draft)
    ? archiveCoping(copings, id)
    : copings.filter((coping) => coping.id !== id);
