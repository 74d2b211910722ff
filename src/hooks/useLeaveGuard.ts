import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

/** Holds back leaving the screen, by button, gesture or key, until the driver answers a question. */
export function useLeaveGuard(hasUnsavedText: boolean) {
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedText, ({ data }) => setHeldBack(data.action));
  return {
    isAsking: !!heldBack,
    stay: () => setHeldBack(undefined),
    leave() {
      setHeldBack(undefined);
      if (heldBack) navigation.dispatch(heldBack);
    },
  };
}
