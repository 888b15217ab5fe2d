/** A ref for a view that is dragged on. A phone needs nothing; see the web twin. */
export function preventFling() {}
