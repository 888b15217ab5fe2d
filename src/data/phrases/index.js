import empty from './empty';
import greet from './greet';
import noRelief from './noRelief';
import praise from './praise';
import recheck from './recheck';
import tap from './tap';

export const PHRASES = Object.entries({ greet, tap, recheck, praise, noRelief, empty }).flatMap(
  ([context, texts]) =>
    texts.map((text, index) => ({ id: `${context}-${index + 1}`, context, text })),
);
