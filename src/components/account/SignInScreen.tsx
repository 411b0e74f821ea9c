import KeyRound from 'lucide-react-native/icons/key-round';
import MailOpen from 'lucide-react-native/icons/mail-open';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../hooks/account/useCloud';
import { useSignIn } from '../../hooks/account/useSignIn';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { StateMessage } from '../common/StateMessage';
import { Screen } from '../layout/Screen';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

export function SignInScreen() {
  const { t } = useTranslation();
  const { isOnline, user } = useConnection();
  const { sent, requestCode, verify, startOver } = useSignIn();
  return (
    <Screen title={t('account.signIn.title')}>
      {!isOnline && (
        <Banner icon={WifiOff} message={t('account.signIn.offline')} />
      )}
      {sent ? (
        <>
          <StateMessage
            icon={MailOpen}
            title={t('account.signIn.enterCode')}
            message={t(`account.signIn.sentBy.${sent.channel}`, {
              email: sent.email,
            })}
          />
          <CodeForm
            confirmLabel={t('account.signIn.title')}
            onConfirm={code => verify(sent.email, code)}
            onResend={() => requestCode.mutateAsync(sent)}
          />
          <Button
            variant="link"
            compact
            label={t('account.signIn.otherAddress')}
            onPress={startOver}
          />
        </>
      ) : (
        <>
          <StateMessage
            icon={KeyRound}
            title={t(
              user ? 'account.signIn.welcomeBack' : 'account.signIn.welcome',
            )}
            message={t(user ? 'account.expired' : 'account.signIn.why')}
          />
          <EmailForm requestCode={requestCode} />
        </>
      )}
    </Screen>
  );
}
