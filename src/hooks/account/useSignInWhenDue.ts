import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useCloud, useConnection } from './useCloud';

/** Opens Sign-in after a 401 in background work. Only screens that may be interrupted use it. */
export function useSignInWhenDue(): void {
  const { gate } = useCloud();
  const { session } = useConnection();
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (!session && gate.isSignInDue()) {
        navigation.navigate('SignIn');
      }
    }, [session, gate, navigation]),
  );
}
