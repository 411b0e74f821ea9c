import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { useErrorText } from '../../hooks/common/useErrors';
import { Banner } from '../common/Banner';

interface FailureBannerProps {
  error: unknown;
}

// Says why a call failed, beside the button that repeats it, for as long as that holds.
export function FailureBanner({ error }: FailureBannerProps) {
  const errorText = useErrorText();
  return error ? (
    <View role="alert">
      <Banner icon={CircleAlert} tone="wrong" message={errorText(error)} />
    </View>
  ) : null;
}
