import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Session } from '../../cloud/connection';
import { useCloud } from './useCloud';

/** Runs work that needs an account, by way of Sign-in if it has to. */
export function useWithSession() {
  const { gate } = useCloud();
  const navigation = useNavigation();
  return useCallback(
    <Result>(work: (session: Session) => Promise<Result>) =>
      gate.pass(() => navigation.navigate('SignIn'), work),
    [gate, navigation],
  );
}
