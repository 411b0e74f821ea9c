import { useNavigation } from '@react-navigation/native';
import CircleUser from 'lucide-react-native/icons/circle-user';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAccount, useSignOut } from '../../hooks/account/useAccount';
import {
  useConnection,
  useNeedsConnection,
} from '../../hooks/account/useCloud';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { ListRow } from '../common/ListRow';
import { SettingsSection } from '../settings/SettingsSection';
import { AccountDetails } from './AccountDetails';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, session } = useConnection();
  const signOut = useSignOut();
  return (
    <SettingsSection title={t('account.heading')}>
      {session ? (
        <ListRow
          icon={CircleUser}
          title={session.user.email}
          subtitle={t('account.signedIn')}
        />
      ) : (
        <ListRow
          icon={LogIn}
          title={t('account.signIn.title')}
          subtitle={t(user ? 'account.expired' : 'account.signIn.purpose')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      {user && (
        <>
          {session && <AccountDetails />}
          <ListRow
            icon={LogOut}
            title={t('account.signOut.title')}
            subtitle={t('account.signOut.hint')}
            trailing={null}
            onPress={signOut}
          />
          <DeleteAccountRow key={user.id} email={user.email} />
        </>
      )}
    </SettingsSection>
  );
}

function DeleteAccountRow({ email }: { email: string }) {
  const { t } = useTranslation();
  const { note, disabled } = useNeedsConnection();
  const { start, isBusy } = useDeleteAccount();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <ListRow
        icon={UserX}
        tone="wrong"
        title={t('account.delete.title')}
        subtitle={note}
        disabled={disabled}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('account.delete.question')}
          message={t('account.delete.warning', { email })}
          confirmLabel={t('account.delete.title')}
          destructive
          busy={isBusy}
          onConfirm={start}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
