import empty from './empty';
import greet from './greet';
import noRelief from './noRelief';
import praise from './praise';
import recheck from './recheck';
import tap from './tap';

/**
 * @type {{ id: string, context: string, text: string,
 *   isTrueOf?: (session: { before: number, after: number }) => boolean }[]}
 */
export const PHRASES = Object.entries({ greet, tap, recheck, praise, noRelief, empty }).flatMap(
  ([context, entries]) =>
    entries.map((entry, index) => ({
      id: `${context}-${index + 1}`,
      context,
      ...(typeof entry === 'string' ? { text: entry } : entry),
    })),
);
