export const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

export const reliefOf = ({ before, after }) => Math.max(0, before - after);
