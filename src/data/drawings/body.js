// Pofu, drawn in a 200 by 180 box.
export const BLOB_BOX = { width: 200, height: 180 };

export const BLOB_BODY =
  'M100 12C150 12 190 62 193 118C195 156 160 168 100 168C40 168 5 156 7 118C10 62 50 12 100 12Z';
export const BLOB_SHINE = { cx: 58, cy: 48, rx: 19, ry: 10, transform: 'rotate(-38 58 48)' };
export const BLOB_CHEEKS = [
  { cx: 52, cy: 117, rx: 13, ry: 8 },
  { cx: 148, cy: 117, rx: 13, ry: 8 },
];
