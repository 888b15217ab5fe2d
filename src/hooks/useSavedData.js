import { useMemo } from 'react';
import { useStore } from 'zustand';

import { libraryStore } from '../stores/savedData';

export default function useLibrary(select) {
  return useStore(libraryStore, select);
}

export function useCopingsById() {
  const copings = useLibrary((library) => library.copings);
  return useMemo(() => new Map(copings.map((coping) => [coping.id, coping])), [copings]);
}

/** The stored session with this id. The search starts from the newest, which is the likeliest. */
export function useSession(id) {
  const sessions = useLibrary((library) => library.sessions);
  return useMemo(() => sessions.findLast((session) => session.id === id), [sessions, id]);
}
