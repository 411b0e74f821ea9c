import Eraser from 'lucide-react-native/icons/eraser';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/common/useFormats';
import { useStorageUse } from '../../hooks/media/useStorageUse';
import { ListRow } from '../common/ListRow';
import { Loaded } from '../common/Loaded';
import { SettingsSection } from '../settings/SettingsSection';

// What the app takes up on the phone, and the part of it that can go without loss.
export function StorageSection() {
  const { t } = useTranslation();
  const { bytes } = useFormats();
  const { usage, clearing } = useStorageUse();
  return (
    <SettingsSection title={t('media.storage.title')}>
      <Loaded query={usage}>
        {({ courses, media, cache }) => (
          <ListRow
            icon={HardDrive}
            title={t('media.storage.used', {
              size: bytes(courses + media + cache),
            })}
            subtitle={t('media.storage.parts', {
              courses: bytes(courses),
              media: bytes(media),
              cache: bytes(cache),
            })}
          />
        )}
      </Loaded>
      <ListRow
        icon={Eraser}
        title={t('media.storage.clear')}
        subtitle={t('media.storage.clearHint')}
        trailing={null}
        disabled={clearing.isPending}
        onPress={clearing.mutate}
      />
    </SettingsSection>
  );
}
