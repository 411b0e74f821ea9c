import { BackHandler } from 'react-native';
import type { BackButton } from '../backButton';

export const backButton: BackButton = {
  capture(handler) {
    // The newest listener hears Back first, and true keeps it from the others.
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      handler();
      return true;
    });
    return () => listener.remove();
  },
};
