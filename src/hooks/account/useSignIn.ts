import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import type { CodeChannel } from '../../course/api/account';
import { useCloud, useConnection } from './useCloud';

export interface CodeRequest {
  email: string;
  channel: CodeChannel;
}

/** The two steps of the Sign-in screen, which closes by itself and lets waiting work go on. */
export function useSignIn() {
  const { connection, gate } = useCloud();
  const { session } = useConnection();
  const navigation = useNavigation();
  const [sent, setSent] = useState<CodeRequest | null>(null);
  const requestCode = useMutation({
    mutationFn: (body: CodeRequest) =>
      connection.openApi.call('POST', '/auth/code', { body }),
    onSuccess: (_, request) => setSent(request),
  });

  useEffect(() => gate.signInClosed, [gate]);
  useFocusEffect(
    useCallback(() => {
      if (session) {
        navigation.goBack();
      }
    }, [session, navigation]),
  );

  return {
    sent,
    requestCode,
    verify: connection.signIn,
    startOver: () => setSent(null),
  };
}
