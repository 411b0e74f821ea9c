import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '../../config/theme';
import { FormScroll } from '../common/FormScroll';
import { Heading } from '../common/Heading';
import { IconButton } from '../common/IconButton';
import { Backdrop } from './Backdrop';

interface ScreenProps {
  title?: string;
  /** Buttons at the header's end. */
  actions?: ReactNode;
  /** For a screen that brings its own scrolling list. Otherwise the children scroll in one column. */
  fill?: boolean;
  /** Stays in view at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

// The frame of every pushed screen: backdrop, Back, title and a body.
export function Screen({
  title,
  actions,
  fill,
  footer,
  children,
}: ScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clearOfHomeBar = {
    paddingBottom: useSafeAreaInsets().bottom + space.gutter,
  };
  return (
    <Backdrop>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        <View style={styles.title}>
          {title ? <Heading numberOfLines={1}>{title}</Heading> : null}
        </View>
        {actions}
      </View>
      {fill ? (
        children
      ) : (
        <FormScroll
          contentContainerStyle={[styles.column, !footer && clearOfHomeBar]}
        >
          {children}
        </FormScroll>
      )}
      {footer ? (
        <View style={[styles.column, clearOfHomeBar]}>{footer}</View>
      ) : null}
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    paddingHorizontal: space.gutter,
    paddingTop: space.gap,
    paddingBottom: space.hair,
  },
  title: { flex: 1, paddingLeft: space.hair },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    gap: space.gutter,
    padding: space.gutter,
    paddingTop: space.gap,
  },
});
