import { forEachPaced } from '../pacing';

/** Finds rows by id: the exact one if there is one, and otherwise letter case aside. */
export function createIdIndex() {
  const rows = new Map();
  return {
    add(row) {
      const folded = row.id.toLowerCase();
      rows.set(row.id, row);
      if (folded !== row.id && !rows.has(folded)) rows.set(folded, row);
    },
    find: (id) => rows.get(id) ?? rows.get(id.toLowerCase()),
  };
}

export async function indexById(rows) {
  const index = createIdIndex();
  await forEachPaced(rows, index.add);
  return index;
}
