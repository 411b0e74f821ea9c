import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import type { PickedFile } from '../../device/pickers';
import { useDevice } from '../../hooks/common/useDevice';
import {
  useMediaSources,
  type PickOptions,
  type SourceName,
} from '../../hooks/media/useMediaSources';
import { LIMITS_IN_MB } from '../../storage/media/MediaFault';
import { Typography } from '../common/Typography';
import { Banner } from '../common/Banner';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

interface SourceSheetProps extends PickOptions {
  title: string;
  /** True while what was picked is being taken in. */
  busy: boolean;
  onPicked(picked: [PickedFile, ...PickedFile[]]): void;
  onClose(): void;
}

const ROWS: [SourceName, LucideIcon][] = [
  ['library', Images],
  ['documents', FolderOpen],
  ['photo', Camera],
  ['video', Video],
];

// Where to take files from, for the shelf and for a cover.
export function SourceSheet({
  title,
  busy,
  onPicked,
  onClose,
  ...options
}: SourceSheetProps) {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const { pick, isPicking, denied, isActive } = useMediaSources(
    options,
    onPicked,
  );
  const isWaiting = busy || isPicking;
  return (
    <Sheet title={title} onClose={onClose}>
      {isWaiting && (
        <Banner
          icon={Hourglass}
          tone="link"
          message={t('media.source.waiting')}
        />
      )}
      {denied && (
        <Banner
          icon={Lock}
          message={t(`media.source.denied.${denied}`)}
          action={{
            label: t('settings.title'),
            onPress: permissions.openSettings,
          }}
        />
      )}
      <View style={styles.rows}>
        {ROWS.filter(([source]) => options.videos || source !== 'video').map(
          ([source, icon]) => (
            <ListRow
              key={source}
              icon={icon}
              title={t(`media.source.${source}`)}
              disabled={isWaiting || !isActive(source)}
              onPress={() => pick(source)}
            />
          ),
        )}
      </View>
      <Typography size="caption" tone="faint">
        {t(
          options.videos ? 'media.advice.tooLarge' : 'media.source.photoLimit',
          LIMITS_IN_MB,
        )}
      </Typography>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.tight },
});
