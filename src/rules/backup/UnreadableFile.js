import Refusal from '../Refusal';

/** A file that can't be imported. The message is the cause. */
export default class UnreadableFile extends Refusal {}
