import { useIsFocused } from 'expo-router';
import {
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { OVERLAY_FADE_DURATION_MS } from '@/constants/motion';
import { createRequiredContext } from '@/context/createRequiredContext';

type OverlayStack = { overlayIds: string[]; setOverlayIds: Dispatch<SetStateAction<string[]>> };

const [OverlayContext, useOverlayStack] = createRequiredContext<OverlayStack>('OverlayContext');

/** Renders overlays above `children`. A screen reader reaches only the topmost layer. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  const stack = useMemo(() => ({ overlayIds, setOverlayIds }), [overlayIds]);
  return (
    <OverlayContext value={stack}>
      <Portal.Host>
        <View aria-hidden={overlayIds.length > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </OverlayContext>
  );
}

/** A modal layer for a sheet or a dialog. It shows only while its screen is focused. */
export function Overlay({ children }: { children: ReactNode }): ReactNode {
  const id = useId();
  const isFocused = useIsFocused();
  const { overlayIds, setOverlayIds } = useOverlayStack();

  useEffect(() => {
    if (!isFocused) return;
    Keyboard.dismiss();
    setOverlayIds((ids) => [...ids, id]);
    return () => setOverlayIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, isFocused, setOverlayIds]);

  if (!overlayIds.includes(id)) return null;
  return (
    <Portal>
      <Animated.View
        aria-hidden={overlayIds.at(-1) !== id}
        entering={FadeIn.duration(OVERLAY_FADE_DURATION_MS)}
        exiting={FadeOut.duration(OVERLAY_FADE_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
