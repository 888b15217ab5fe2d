// Pofu, drawn in a 200 by 180 box.
export const BLOB_BOX = { width: 200, height: 180 };

export const BLOB_BODY =
  'M100 12C150 12 190 62 193 118C195 156 160 168 100 168C40 168 5 156 7 118C10 62 50 12 100 12Z';
export const BLOB_SHINE = { cx: 58, cy: 48, rx: 19, ry: 10, transform: 'rotate(-38 58 48)' };
export const BLOB_CHEEKS = [
  { cx: 52, cy: 117, rx: 13, ry: 8 },
  { cx: 148, cy: 117, rx: 13, ry: 8 },
];

const disc = (x, y, r) => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
const OPEN_EYES = disc(74, 98, 7.5) + disc(126, 98, 7.5);

// A face is filled shapes and round-capped lines.
export const BLOB_FACES = {
  smile: { shapes: OPEN_EYES, lines: 'M90 113Q100 124 110 113' },
  uneasy: { shapes: OPEN_EYES, lines: 'M91 119H109' },
  upset: { shapes: OPEN_EYES, lines: 'M61 85L81 77M139 85L119 77M88 123Q100 111 112 123' },
  hit: { shapes: disc(100, 122, 10), lines: 'M64 88L82 98L64 106M136 88L118 98L136 106' },
  calm: { lines: 'M63 97Q74 108 85 97M115 97Q126 108 137 97M93 117Q100 124 107 117' },
};
