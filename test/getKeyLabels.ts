const KEY_LABELS = { '.': 'Decimal point', '+': 'Plus', '−': 'Subtract', '×': 'Multiply', '÷': 'Divide' };

/** Returns the accessible name of the keypad key for each character of keys. */
export function getKeyLabels(keys: string) {
  return [...keys].map((key) => KEY_LABELS[key] ?? key);
}
