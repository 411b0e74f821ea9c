import Boxes from 'lucide-react-native/icons/boxes';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../../config/theme';
import { Button } from '../common/Button';
import { Heading } from '../common/Heading';
import { StateMessage } from '../common/StateMessage';
import { BackupNotices } from '../sharing/BackupNotices';
import { ImportCourseSheet } from '../sharing/ImportCourseSheet';
import { CreateButtons } from './CreateButtons';

interface YourCoursesHeadingProps {
  isEmpty: boolean;
}

// The ways to get a course. With none yet, the create buttons move into the empty state.
export function YourCoursesHeading({ isEmpty }: YourCoursesHeadingProps) {
  const { t } = useTranslation();
  const [isImporting, setImporting] = useState(false);
  return (
    <>
      <View style={styles.top}>
        <BackupNotices />
        {!isEmpty && <CreateButtons />}
      </View>
      <View style={styles.heading}>
        <Heading>{t('home.yourCourses')}</Heading>
        <Button
          variant="link"
          compact
          icon={Download}
          label={t('sharing.import.title')}
          onPress={() => setImporting(true)}
          style={styles.import}
        />
      </View>
      {isImporting && <ImportCourseSheet onClose={() => setImporting(false)} />}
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
  top: { gap: space.gap },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touch,
    marginTop: space.tight,
  },
  import: { paddingHorizontal: 0 },
  empty: {
    marginBottom: space.gap,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
});
