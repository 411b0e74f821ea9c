import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';

export function CreateButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ButtonRow>
      <Button
        variant="primary"
        icon={Plus}
        label={t('home.newCourse')}
        onPress={() => navigation.navigate('CourseInfo', {})}
      />
    </ButtonRow>
  );
}
