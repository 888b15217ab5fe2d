// The one list of guides. The form, the schema and the Guide screen all work from it.
import bath from './bath';
import breathe from './breathe';
import drink from './drink';
import generic from './generic';
import music from './music';
import stretch from './stretch';
import walk from './walk';
import write from './write';

/**
 * @typedef {object} Motion How far something moves, in the blob's own units, at the far end of a
 *   swing. A swing runs from -1 to 1 and back in each period.
 * @property {boolean} [followsCue] The swing is each cue's `to` instead.
 * @property {number} [phase] The part of a period by which it runs ahead.
 * @property {number} [x]
 * @property {number} [y]
 * @property {number} [tilt] In degrees.
 * @property {number} [widen] As a share of its size.
 * @property {number} [heighten]
 * @property {number} [hop] Upwards, at both ends of the swing.
 * @property {number} [reach] Taller and thinner, at both ends of the swing.
 * @property {number} [rise] Upwards once in each period, fading in and out.
 */

/**
 * @typedef {object} Prop
 * @property {import('../drawings/parts').Drawing} drawing Its 'currentColor' is Pofu's.
 * @property {Motion} [motion]
 * @property {boolean} [isWorn] It moves with Pofu's body.
 */

/**
 * @typedef {object} Cue
 * @property {string} text
 * @property {string} [word] Shown large, over the text.
 * @property {boolean} [opens] For a first cue: it is left out when the cues go round.
 * @property {number} [ms] How long it stays.
 * @property {number} [to] Where the swing glides to, over `moveMs` or else `ms`.
 * @property {number} [moveMs]
 * @property {number} [backMs] The swing returns to 0 over this last part of the cue.
 * @property {Motion} [motion] Pofu's, in place of the guide's.
 * @property {Motion} [faceMotion]
 * @property {import('../drawings/parts').Drawing} [face] In place of the guide's.
 * @property {Prop[]} [props] Beside the guide's.
 * @property {'in' | 'out'} [breath] Felt as the cue begins, and counted.
 */

/**
 * @typedef {object} Guide
 * @property {string} id Stored as a coping's `guideType`.
 * @property {string} label
 * @property {string} icon The icon that a new coping with this guide starts with.
 * @property {string} color
 * @property {string} line Under the coping's name.
 * @property {Cue[]} cues Shown in turn, again and again. The first says what to do first.
 * @property {import('../drawings/parts').Drawing} [face] Without one, it follows the level.
 * @property {number} periodMs
 * @property {Motion} [motion] Pofu's own.
 * @property {Prop[]} props
 * @property {boolean} [hasHalo] Rings that swell with the swing.
 * @property {boolean} [holdsIcon] Pofu holds the coping's own icon.
 * @property {boolean} [hasWritingBox]
 * @property {boolean} [keepsScreenOn] It is followed with both hands off the phone.
 */

/** @type {Guide[]} */
export const GUIDES = [breathe, stretch, walk, music, drink, bath, write, generic];

export const GUIDE_IDS = GUIDES.map(({ id }) => id);
export const GUIDE_BY_ID = Object.fromEntries(GUIDES.map((guide) => [guide.id, guide]));
