import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

type Overlays = ReadonlyMap<string, ReactNode>;

const SetOverlaysContext = createContext<Dispatch<SetStateAction<Overlays>> | null>(null);

/**
 * Renders the overlays of its descendants above `children`. React Native's Modal is not used because iOS cannot
 * present a picker or a share sheet while a Modal is being dismissed.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [overlays, setOverlays] = useState<Overlays>(new Map());
  return (
    <SetOverlaysContext value={setOverlays}>
      <View aria-hidden={overlays.size > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {[...overlays].map(([id, overlay], index) => (
        <View
          key={id}
          aria-hidden={index < overlays.size - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {overlay}
        </View>
      ))}
    </SetOverlaysContext>
  );
}

/** Renders modal `children` in the nearest OverlayHost. They receive only the contexts above that host. */
export function Overlay({ children }: PropsWithChildren): ReactNode {
  const id = useId();
  const setOverlays = useContext(SetOverlaysContext);
  if (!setOverlays) throw new Error('Overlay must be rendered inside an OverlayHost');

  useLayoutEffect(() => {
    setOverlays((overlays) => new Map(overlays).set(id, children));
  }, [id, children, setOverlays]);

  useLayoutEffect(() => {
    // The keyboard of a field beneath the overlay would cover it.
    Keyboard.dismiss();
    return () => setOverlays((overlays) => new Map([...overlays].filter(([overlayId]) => overlayId !== id)));
  }, [id, setOverlays]);

  return null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
