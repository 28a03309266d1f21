import { Platform, type KeyboardTypeOptions } from 'react-native';

/**
 * A keypad with digits, a point and a minus sign, for IP addresses and signed numbers. The iOS decimal pad
 * has no minus sign, and offers a comma instead of a point in many locales.
 */
export const NUMERIC_KEYBOARD: KeyboardTypeOptions = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});
