import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Network } from '../network';

// Left alone, the library polls a Google server on iOS. A workshop's own server may
// be within reach without the internet, so only the connection counts.
configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  watch: listener =>
    addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
