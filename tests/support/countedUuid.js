// Ids that are the same in every run, and on every engine.
import { idOf } from './histories';

let count = 0;

export const uuid = { v4: () => idOf((count += 1), 0xff) };
