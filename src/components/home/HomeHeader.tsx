import { useNavigation } from '@react-navigation/native';
import Box from 'lucide-react-native/icons/box';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space, textColors } from '../../config/theme';
import { Heading } from '../common/Heading';
import { IconButton } from '../common/IconButton';

export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.logo}>
        <Box size={24} color={textColors.onLight} />
      </View>
      <Heading size="display" numberOfLines={1} style={styles.name}>
        {t('home.appName')}
      </Heading>
      <IconButton
        icon={Settings}
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.gutter,
    paddingVertical: space.gap,
  },
  logo: {
    padding: space.tight,
    borderRadius: radii.field,
    backgroundColor: colors.accent,
  },
  name: { flex: 1 },
});
