import CameraOff from 'lucide-react-native/icons/camera-off';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../hooks/common/useDevice';
import { useShowError } from '../../hooks/common/useErrors';
import type { StageSpace } from '../../hooks/stage/useStageSpace';
import { Banner } from '../common/Banner';

interface StageBannerProps {
  space: StageSpace;
  isQuiet?: boolean;
}

// Says why the room is not showing, or why the stage may have drifted.
export function StageBanner({ space, isQuiet }: StageBannerProps) {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const showError = useShowError();
  if (space.access === 'denied' && !isQuiet) {
    const action = {
      label: t('settings.title'),
      onPress: () => permissions.openSettings().catch(showError),
    };
    return (
      <Banner icon={CameraOff} message={t('stage.cameraOff')} action={action} />
    );
  }
  return (
    space.tracking === 'lost' && (
      <Banner icon={LocateOff} message={t('stage.trackingLost')} />
    )
  );
}
