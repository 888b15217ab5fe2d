// What a session should do, written apart from the app's reducer: a literal pile of screens.
import * as fc from 'fast-check';

import { COPINGS } from './histories';
import { EMOTION_IDS } from '../../src/data/emotions';

const MOVES = {
  emotion: ['pick'],
  strength: ['tap', 'tap', 'tap', 'next', 'next', 'next', 'reset', 'back', 'cancel'],
  coping: ['pick', 'pick', 'pick', 'back', 'back', 'cancel'],
  guide: ['next', 'next', 'next', 'back', 'back', 'cancel'],
  recheck: ['stroke', 'slide', 'tryAnother', 'tryAnother', 'back', 'back', 'next', 'cancel'],
};

/** A walk is a list of numbers. Each picks a move that the screen of the moment offers. */
export const walks = (length) =>
  fc.array(fc.noBias(fc.tuple(fc.nat(9999), fc.nat(100))), {
    minLength: length,
    maxLength: length,
  });

export default class SessionModel {
  saved = [];

  constructor() {
    this.start();
  }

  start() {
    Object.assign(this, { screens: ['emotion'], tries: [], emotionId: null, strength: 0, taps: 0 });
  }

  get screen() {
    return this.screens.at(-1);
  }

  /** The value on Recheck: where the latest coping that is still in the session left it. */
  get level() {
    return this.tries.at(-1)?.level ?? this.strength;
  }

  choose([choice, number]) {
    const offered = MOVES[this.screen];
    const name =
      choice % 40 === 39 && this.screen !== 'emotion' ? 'quit' : offered[choice % offered.length];
    return {
      name,
      level: number,
      emotionId: EMOTION_IDS[number % 8],
      copingId: COPINGS[number % 7].id,
    };
  }

  apply({ name, level, emotionId, copingId }) {
    const move = `${name} on ${this.screen}`;
    if (name === 'quit') this.start();
    if (name === 'back' && this.screens.pop() === 'guide') this.tries.pop();
    if (name === 'tap')
      Object.assign(this, { strength: Math.min(100, this.strength + 5), taps: this.taps + 1 });
    if (name === 'reset') this.strength = 0;
    if (name === 'stroke') this.tries.at(-1).level = Math.max(0, this.level - 2);
    if (name === 'slide') this.tries.at(-1).level = level;
    if (name === 'tryAnother') this.screens.push('coping');
    if (move === 'next on strength' && this.strength > 0) this.screens.push('coping');
    if (move === 'next on guide') this.screens.push('recheck');
    if (move === 'next on recheck') this.save();
    if (move === 'pick on emotion') {
      this.emotionId = emotionId;
      this.screens.push('strength');
    }
    if (move === 'pick on coping') {
      this.tries.push({ copingId, level: this.level });
      this.screens.push('guide');
    }
  }

  save() {
    const { emotionId, strength, level, taps, tries } = this;
    this.saved.push({
      emotionId,
      before: strength,
      after: level,
      tapCount: taps,
      copingIds: tries.map(({ copingId }) => copingId),
    });
    this.start();
  }
}
