import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { useNeedsConnection } from '../../hooks/account/useCloud';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';

export function CreateButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const needsConnection = useNeedsConnection();
  return (
    <ButtonRow>
      <Button
        variant="primary"
        icon={Plus}
        label={t('home.newCourse')}
        onPress={() => navigation.navigate('CourseInfo', {})}
      />
      <Button
        icon={Sparkles}
        label={t('generate.title')}
        onPress={() => navigation.navigate('Generate')}
        {...needsConnection}
      />
    </ButtonRow>
  );
}
