import { Linking } from 'react-native';
import type { Links } from '../links';

export function createLinks(): Links {
  // The system gives the same answer each time it is asked what launched the app.
  let launchUrlHeard: string | undefined;

  return {
    watch(listener) {
      let watching = true;
      void Linking.getInitialURL().then(url => {
        if (watching && url && url !== launchUrlHeard) {
          launchUrlHeard = url;
          listener(url);
        }
      });
      const later = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => {
        watching = false;
        later.remove();
      };
    },
  };
}
