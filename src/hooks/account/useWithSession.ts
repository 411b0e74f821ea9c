import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { CloudError } from '../../cloud/CloudError';
import type { Session } from '../../cloud/connection';
import { useCloud } from './useCloud';

/** Runs work that needs an account, by way of Sign-in if it has to. */
export function useWithSession() {
  const { gate } = useCloud();
  const navigation = useNavigation();
  return useCallback(
    <Result>(work: (session: Session) => Promise<Result>) =>
      gate.pass(() => {
        // Once the user has moved on to another screen, the work may not interrupt it.
        if (!navigation.isFocused()) {
          throw new CloudError('cancelled');
        }
        navigation.navigate('SignIn');
      }, work),
    [gate, navigation],
  );
}
