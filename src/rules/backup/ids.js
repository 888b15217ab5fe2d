/** Finds rows by id: the exact one if there is one, and otherwise letter case aside. */
function createIdIndex() {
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

/** `forEach` walks a list as forEachPaced does. */
export async function indexById(rows, forEach) {
  const index = createIdIndex();
  await forEach(rows, index.add);
  return index;
}
