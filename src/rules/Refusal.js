/** An error whose message is written for the user. */
export default class Refusal extends Error {}
