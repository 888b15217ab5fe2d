import { joined, line, oval, solid } from './parts';
import { DAY, WHITE } from '../../theme/colors';

const eyes = (radius, dx = 0, dy = 0) =>
  oval(74 + dx, 98 + dy, radius) + oval(126 + dx, 98 + dy, radius);
const brows = (outerY, innerY) => line(`M60 ${outerY}L84 ${innerY}M140 ${outerY}L116 ${innerY}`);
const frown = (half, depth, x = 100) =>
  line(`M${x - half} 124Q${x} ${124 - depth} ${x + half} 124`);
const wideEyes = (white, pupil) => [solid(eyes(white), WHITE), solid(eyes(pupil))];
const drop = (x, y, r) =>
  solid(
    `M${x} ${y - 2.2 * r}Q${x + r} ${y - r} ${x + r} ${y}a${r} ${r} 0 0 1 ${-2 * r} 0Q${x - r} ${y - r} ${x} ${y - 2.2 * r}`,
    WHITE,
    0.95,
  );
const lowerHalves = (y, depth) =>
  solid(`M66 ${y}a8 ${depth} 0 0 0 16 0zM118 ${y}a8 ${depth} 0 0 0 16 0z`);

const OPEN_EYES = solid(eyes(7.5));
const SHUT_EYES = line('M63 97Q74 108 85 97M115 97Q126 108 137 97');
const EASY_BROWS = line('M63 83Q73 79 83 81M137 83Q127 79 117 81', undefined, 3.5);
const SOFT_BROWS = line('M61 85Q74 84 84 78M139 85Q126 84 116 78', undefined, 4);
const SIGHING = [SHUT_EYES, SOFT_BROWS, solid(oval(100, 123, 5.5, 5))];

/** @type {Record<string, import('./parts').Drawing>} */
export const FACES = {
  smile: [OPEN_EYES, line('M90 113Q100 124 110 113')],
  happy: [
    line('M63 101Q74 86 85 101M115 101Q126 86 137 101'),
    solid('M87 113h26a13 14 0 0 1 -26 0z'),
  ],
  gentle: [OPEN_EYES, SOFT_BROWS, line('M92 117Q100 123 108 117')],
  neutral: [OPEN_EYES, line('M91 119H109')],
  hit: [solid(oval(100, 122, 10)), line('M64 88L82 98L64 106M136 88L118 98L136 106')],
  calm: [SHUT_EYES, line('M93 117Q100 124 107 117')],
  breathingIn: [
    line('M63 100Q74 89 85 100M115 100Q126 89 137 100'),
    line('M91 114Q100 122 109 114'),
  ],
  breathingOut: [SHUT_EYES, solid(oval(100, 122, 6, 7.5))],
  listening: [solid(eyes(7.5, 0, 2)), EASY_BROWS, line('M92 117Q100 125 108 117')],
  sighing: SIGHING,
  weeping: [...SIGHING, drop(68, 126, 7), drop(132, 126, 7)],
  nestling: [SHUT_EYES, SOFT_BROWS, line('M94 120Q100 123 106 120')],
};

/** Recheck's faces, from a feeling that has gone to one that is still strong. None is upset. */
export const EASING_FACES = [
  [SHUT_EYES, line('M89 114Q100 127 111 114')],
  FACES.smile,
  [OPEN_EYES, EASY_BROWS, line('M91 116Q100 124 109 116')],
  FACES.gentle,
  [
    OPEN_EYES,
    line('M60 87Q75 85 85 76M140 87Q125 85 115 76', undefined, 4),
    line('M94 120Q100 122 106 120'),
  ],
];

// Each takes how strongly it is felt, from 0 to 1.
const FEELINGS = {
  irritation: (t) => [
    lowerHalves(96, 11 - 4 * t),
    line(`M61 ${95 - 3 * t}L87 ${95 + 2 * t}M139 ${95 - 3 * t}L113 ${95 + 2 * t}`),
    line(`M${92 - 5 * t} ${120 + 5 * t}L${108 + 6 * t} ${120 - 5 * t}`),
    t === 1 && line('M112 60l5 -7l5 7l5 -7l5 7l5 -7l5 7l5 -7', DAY.accent, 4),
  ],
  anxiety: (t) => [
    ...wideEyes(9 + 3 * t, 7 - 2.5 * t),
    brows(82, 82 - 9 * t),
    line(`M85 123q3.75 ${-9 * t} 7.5 0t7.5 0t7.5 0t7.5 0`, undefined, 4),
    t > 0.5 && drop(157, 84, 7 * t),
    t === 1 && drop(40, 92, 5),
  ],
  anger: (t) => [
    solid(eyes(7.5, 0, 2)),
    line(
      `M59 ${84 - 8 * t}L86 ${84 + 8 * t}M141 ${84 - 8 * t}L114 ${84 + 8 * t}`,
      undefined,
      4.5 + t,
    ),
    t === 1 ? solid('M85 132q0 -18 15 -18t15 18z') : frown(12, 4 + 14 * t),
    t > 0.5 &&
      line('M126 52q9 0 9 -9M143 43q0 9 9 9M152 60q-9 0 -9 9M135 69q0 -9 -9 -9', DAY.accent, 4),
  ],
  fear: (t) => [
    ...wideEyes(9 + 5 * t, 6.5 - 2.5 * t),
    line(
      `M61 ${84 - 7 * t}Q72 ${82 - 9 * t} 83 ${78 - 12 * t}M139 ${84 - 7 * t}Q128 ${82 - 9 * t} 117 ${78 - 12 * t}`,
    ),
    solid(oval(100, 122 + 4 * t, 4 + 4 * t, 3 + 9 * t)),
    t === 1 && line('M92 34v18M104 32v22M116 34v18', WHITE, 4),
  ],
  sadness: (t) => [
    OPEN_EYES,
    brows(85 + 2 * t, 84 - 9 * t),
    frown(9 + 4 * t, 5 + 12 * t),
    t > 0.5 && drop(131, 122, 6),
    t === 1 && drop(69, 126, 7),
  ],
  loneliness: (t) => [
    solid(eyes(6.5 + t, -10 * t, 6 * t)),
    solid(eyes(2.2, -10 * t - 2, 6 * t - 2), WHITE),
    line(
      `M${64 - 10 * t} ${86 + 6 * t}l${15} ${-7 * t}M${136 - 10 * t} ${86 + 6 * t}l${-15} ${-7 * t}`,
      undefined,
      3.5,
    ),
    frown(5, 3 + 5 * t, 100 - 10 * t),
    t === 1 && solid(oval(126, 62, 3) + oval(137, 62, 3) + oval(148, 62, 3), undefined, 0.55),
  ],
  tiredness: (t) => [
    t < 1 && lowerHalves(99, 10 - 8 * t),
    line(`M62 ${98 + 5 * t}Q74 ${98 + 5 * t} 86 97M138 ${98 + 5 * t}Q126 ${98 + 5 * t} 114 97`),
    t > 0.5 && { ...line('M67 111q8 4 16 -1M133 111q-8 4 -16 -1', undefined, 3), opacity: 0.45 },
    solid(oval(100, 122 + 3 * t, 4 + 3 * t, 2 + 6 * t)),
    t === 1 && line('M126 60h11l-11 12h11M143 48h9l-9 10h9', undefined, 3.5),
  ],
  worry: (t) => [
    solid(eyes(7.5, 2 * t, -t)),
    line(`M62 86L85 ${84 - 7 * t}M116 ${82 - 8 * t}Q128 ${78 - 16 * t} 140 ${82 - 6 * t}`),
    line(`M88 123q6 ${-10 * t} 12 -1t12 ${-3 * t}`),
    t === 1 &&
      line(
        'M86 50c14 -16 26 6 8 7c-14 0 -2 -22 12 -17c14 6 -2 22 -4 8c0 -10 12 -12 18 -6',
        undefined,
        3,
      ),
  ],
};

/** For each emotion id, its mild, clear and strong face. */
export const FEELING_FACES = Object.fromEntries(
  Object.entries(FEELINGS).map(([id, draw]) => [
    id,
    [0.35, 0.7, 1].map((t) => joined(draw(t).filter(Boolean))),
  ]),
);
