const MODIFIER_KEYS = ['Shift', 'Control', 'Meta', 'Alt', 'AltGraph', 'CapsLock'];
const LETTER_CODE = /^Key([A-Z])$/;
const NON_LATIN_LETTER = /^[^\P{Letter}\p{Script=Latin}]$/u;

/** With a non-Latin layout, a letter key stands for the letter that a US keyboard has at its position. */
function getLatinKey({ key, code }) {
  return (NON_LATIN_LETTER.test(key) && LETTER_CODE.exec(code)?.[1]) || key;
}

/**
 * Returns the name of a key press, such as "j", "#", "Shift+u" or "Mod+Enter", or null when it cannot be a
 * shortcut. "Mod" is Command if `hasCommandKey`, else Control.
 * @param {KeyboardEvent} event
 */
export function getKeyName(event, hasCommandKey) {
  // Autofill dispatches a keydown event without a key.
  if (!event.key || event.isComposing || MODIFIER_KEYS.includes(event.key)) return null;
  const key = getLatinKey(event);
  const isLetter = /^[a-z]$/i.test(key);
  const isSymbol = key.length === 1 && key !== ' ' && !isLetter;
  // Which of Shift, Option and AltGr a symbol needs depends on the layout. Windows reports AltGr as Control+Alt.
  if (isSymbol && event.altKey) return key;
  if (event.altKey || (hasCommandKey ? event.ctrlKey : event.metaKey)) return null;
  const baseName = isLetter ? key.toLowerCase() : key.replace(' ', 'Space');
  const modifiers = [(event.metaKey || event.ctrlKey) && 'Mod', event.shiftKey && !isSymbol && 'Shift'];
  return [...modifiers.filter(Boolean), baseName].join('+');
}
