import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CrashBoundary } from './CrashBoundary';
import { OverlayHost } from './OverlayHost';

interface RouteFrameProps {
  children: ReactNode;
}

// What every route gets: its own overlays, and a net under it.
export function RouteFrame({ children }: RouteFrameProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  return (
    <CrashBoundary
      onGoBack={navigation.canGoBack() ? navigation.goBack : undefined}
    >
      <OverlayHost isOnTop={isFocused} renderGuard={renderSwipeGuard}>
        {children}
      </OverlayHost>
    </CrashBoundary>
  );
}

const renderSwipeGuard = (goBack: () => void) => (
  <SwipeGuard onSwipe={goBack} />
);

function SwipeGuard({ onSwipe }: { onSwipe(): void }) {
  const navigation = useNavigation();
  // The native stack reports a swipe as POP. The app's own navigation never uses that action.
  usePreventRemove(true, ({ data: { action } }) =>
    action.type === 'POP' ? onSwipe() : navigation.dispatch(action),
  );
  return null;
}
