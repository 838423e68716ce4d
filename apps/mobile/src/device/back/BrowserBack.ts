/** On a phone, React Navigation follows the system's Back by itself. */
export function BrowserBack(): null {
  return null;
}
