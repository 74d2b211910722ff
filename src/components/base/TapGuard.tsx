import { type ReactNode, createContext, useCallback, useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { motion, size } from '../../theme/scales';

interface Tap {
  pageX: number;
  pageY: number;
}

/** How far apart the two halves of a double tap can land. */
const REACH = size.target / 2;

const styles = StyleSheet.create({ shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH } });

/** False for the second half of a double tap. */
export const AdmitTap = createContext<(tap?: Partial<Tap>) => boolean>(() => true);

const LastTap = createContext<Tap | undefined>(undefined);

/** Covers the spot just tapped. A modal lies over the app's own shield, so it needs one too. */
export function TapShield() {
  const tap = useContext(LastTap);
  return (
    tap && (
      <View
        aria-hidden
        style={[styles.shield, { left: tap.pageX - REACH, top: tap.pageY - REACH }]}
        onStartShouldSetResponder={() => true}
      />
    )
  );
}

/** Keeps the second half of a double tap from whatever the first put under the finger: a screen, a field or the map. */
export function TapGuard({ children }: { children: ReactNode }) {
  const [shielded, setShielded] = useState<Tap>();
  // On a busy phone the second tap can land before the shield is drawn.
  const last = useRef<Tap>(undefined);

  const admit = useCallback(({ pageX = 0, pageY = 0 }: Partial<Tap> = {}) => {
    // A keyboard or a screen reader presses from nowhere.
    if (!pageX && !pageY) return true;
    if (last.current && Math.hypot(pageX - last.current.pageX, pageY - last.current.pageY) < REACH) {
      return false;
    }
    last.current = { pageX, pageY };
    setShielded(last.current);
    return true;
  }, []);

  useEffect(() => {
    if (!shielded) return undefined;
    const timer = setTimeout(() => {
      last.current = undefined;
      setShielded(undefined);
    }, motion.doubleTapMs);
    return () => clearTimeout(timer);
  }, [shielded]);

  return (
    <AdmitTap value={admit}>
      <LastTap value={shielded}>
        {children}
        <TapShield />
      </LastTap>
    </AdmitTap>
  );
}
