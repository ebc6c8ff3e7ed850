/**
 * Tells of each character typed outside a field, until the returned function is called. A field that the listener
 * focuses receives that character.
 */
export function onStrayKey(listener) {
  function hear({ key, ctrlKey, metaKey, target }) {
    if (/^\S$/.test(key) && !ctrlKey && !metaKey && !target.matches('input, textarea')) listener();
  }
  document.addEventListener('keydown', hear, true);
  return () => document.removeEventListener('keydown', hear, true);
}
