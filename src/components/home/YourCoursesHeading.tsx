import Boxes from 'lucide-react-native/icons/boxes';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../../config/theme';
import { Heading } from '../common/Heading';
import { StateMessage } from '../common/StateMessage';
import { CreateButtons } from './CreateButtons';

interface YourCoursesHeadingProps {
  isEmpty: boolean;
}

// The ways to get a course. With none yet, the create buttons move into the empty state.
export function YourCoursesHeading({ isEmpty }: YourCoursesHeadingProps) {
  const { t } = useTranslation();
  return (
    <>
      {!isEmpty && <CreateButtons />}
      <View style={styles.heading}>
        <Heading>{t('home.yourCourses')}</Heading>
      </View>
      {isEmpty && (
        <View style={styles.empty}>
          <StateMessage
            icon={Boxes}
            title={t('home.empty.title')}
            message={t('home.empty.message')}
          >
            <CreateButtons />
          </StateMessage>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touch,
    marginTop: space.tight,
  },
  empty: {
    marginBottom: space.gap,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
});
