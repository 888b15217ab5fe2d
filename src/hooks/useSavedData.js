import { useMemo } from 'react';
import { useStore } from 'zustand';

import { byId } from '../rules/records';
import { savedData } from '../stores/savedData';

export default function useSavedData(select) {
  return useStore(savedData, select);
}

export function useCopingsById() {
  const copings = useSavedData((saved) => saved.copings);
  return useMemo(() => byId(copings), [copings]);
}
