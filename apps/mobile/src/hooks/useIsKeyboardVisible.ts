import { Keyboard, Platform } from 'react-native';
import { create } from 'zustand';

/** KeyboardAvoidingView listens to the same events, so both layout changes happen together. */
const EVENT_PHASE = Platform.OS === 'ios' ? 'Will' : 'Did';

export const useIsKeyboardVisible = create<boolean>((setIsVisible) => {
  Keyboard.addListener(`keyboard${EVENT_PHASE}Show`, () => setIsVisible(true));
  Keyboard.addListener(`keyboard${EVENT_PHASE}Hide`, () => setIsVisible(false));
  return Keyboard.isVisible();
});
