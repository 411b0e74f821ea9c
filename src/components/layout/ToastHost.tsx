import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '../../config/theme';
import { useEntrance } from '../../hooks/common/useEntrance';
import { ToastContext, type ToastOptions } from '../../hooks/common/useToast';
import { Banner } from '../common/Banner';

interface ToastHostProps {
  children: ReactNode;
}

interface ToastProps {
  toast: ToastOptions & { message: string };
  onGone(): void;
}

const BASE_MS = 3000;
const MS_PER_CHARACTER = 45;
const MS_TO_ACT = 3000;

// Short news that outlives the screen which caused it.
export function ToastHost({ children }: ToastHostProps) {
  const [toast, setToast] = useState<ToastProps['toast'] | null>(null);
  const show = useCallback(
    (message: string, options?: ToastOptions) =>
      setToast({ message, ...options }),
    [],
  );
  const hide = useCallback(() => setToast(null), []);
  return (
    <ToastContext value={show}>
      {children}
      {toast && <Toast toast={toast} onGone={hide} />}
    </ToastContext>
  );
}

function Toast({ toast, onGone }: ToastProps) {
  const { message, isError, action } = toast;
  const { top } = useSafeAreaInsets();
  const entrance = useEntrance(-16);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      onGone,
      BASE_MS +
        toast.message.length * MS_PER_CHARACTER +
        (toast.action ? MS_TO_ACT : 0),
    );
    return () => clearTimeout(timer);
  }, [toast, onGone]);

  const actOnce = action && {
    label: action.label,
    onPress() {
      onGone();
      action.onPress();
    },
  };
  return (
    <Animated.View
      role="alert"
      style={[
        styles.toast,
        !action && styles.untouchable,
        { top: top + 64 },
        entrance,
      ]}
    >
      <Banner
        icon={isError ? CircleAlert : Info}
        tone={isError ? 'wrong' : 'link'}
        message={message}
        action={actOnce}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    paddingHorizontal: space.gutter,
  },
  untouchable: { pointerEvents: 'none' },
});
