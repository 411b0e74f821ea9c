import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { DiscardDialog } from '../common/DiscardDialog';

const WAYS_BACK = ['GO_BACK', 'POP'];

// While it is rendered, going back from the screen asks first. Moving on after a save does not.
export function LeaveGuard() {
  const navigation = useNavigation();
  const [held, hold] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data: { action } }) =>
    WAYS_BACK.includes(action.type)
      ? hold(action)
      : navigation.dispatch(action),
  );
  return (
    held && (
      <DiscardDialog
        onDiscard={() => navigation.dispatch({ ...held, type: 'GO_BACK' })}
        onKeep={() => hold(null)}
      />
    )
  );
}
