/** A phone runs one copy of the app. See the web twin. */
export default function OnlyInstance({ children }) {
  return children;
}
