import ChartColumn from 'lucide-react-native/icons/chart-column';
import LogIn from 'lucide-react-native/icons/log-in';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../config/routes';
import { useConnection } from '../../hooks/account/useCloud';
import { useResults } from '../../hooks/results/useResults';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Loaded } from '../common/Loaded';
import { StateMessage } from '../common/StateMessage';
import { Screen } from '../layout/Screen';
import { ResultsDashboard } from './ResultsDashboard';

export function ResultsScreen({ route, navigation }: ScreenProps<'Results'>) {
  const { courseId } = route.params;
  const { t } = useTranslation();
  const { isOnline, session } = useConnection();
  const query = useResults(courseId);

  function renderBody() {
    if (!isOnline && !query.data) {
      return (
        <StateMessage
          icon={WifiOff}
          title={t('common.offline')}
          message={t('results.offline')}
        />
      );
    }
    if (!session) {
      return (
        <StateMessage icon={LogIn} title={t('account.expired')}>
          <Button
            variant="primary"
            label={t('account.signIn.title')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </StateMessage>
      );
    }
    return (
      <Loaded query={query}>
        {results =>
          results.totals.runs === 0 ? (
            <StateMessage
              icon={ChartColumn}
              title={t('results.empty.title')}
              message={t('results.empty.message')}
            />
          ) : (
            <ResultsDashboard
              courseId={courseId}
              results={results}
              query={query}
            />
          )
        }
      </Loaded>
    );
  }

  return (
    <Screen
      fill
      title={t('results.title')}
      actions={
        <IconButton
          icon={RefreshCw}
          label={t('results.refresh')}
          disabled={!query.isEnabled || query.isFetching}
          onPress={query.refetch}
        />
      }
    >
      {renderBody()}
    </Screen>
  );
}
