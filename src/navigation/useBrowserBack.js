/** A phone's navigator handles the system's back by itself. See the web twin. */
export default function useBrowserBack() {}
