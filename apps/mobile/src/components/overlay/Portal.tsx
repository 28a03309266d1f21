import { use, useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { SessionContext } from '../../hooks/useSession';
import { commitTextDrafts } from '../form/AutosaveTextField';

/** In stacking order. */
const overlayStore = createStore<{ overlays: ReadonlyMap<string, ReactNode> }>(() => ({
  overlays: new Map(),
}));

/** A covered field would keep the focus and receive keystrokes, and Android can keep a removed field's keyboard. */
function endTextInput(): void {
  commitTextDrafts();
  Keyboard.dismiss();
}

function setOverlay(id: string, content: ReactNode): void {
  if (!overlayStore.getState().overlays.has(id)) endTextInput();
  overlayStore.setState(({ overlays }) => ({ overlays: new Map(overlays).set(id, content) }));
}

function removeOverlay(id: string): void {
  if ([...overlayStore.getState().overlays.keys()].at(-1) === id) endTextInput();
  const overlays = new Map(overlayStore.getState().overlays);
  overlays.delete(id);
  overlayStore.setState({ overlays });
}

export function removeAllOverlays(): void {
  overlayStore.setState({ overlays: new Map() });
}

let overlayCount = 0;

/** Shows an overlay until its `close` callback is called, and resolves with that callback's argument. */
export function presentOverlay<Result = void>(
  renderOverlay: (close: (result: Result) => void) => ReactNode,
): Promise<Result> {
  overlayCount += 1;
  const id = `overlay-${overlayCount}`;
  return new Promise((resolve) => {
    const close = (result: Result) => {
      removeOverlay(id);
      resolve(result);
    };
    setOverlay(id, renderOverlay(close));
  });
}

/**
 * Renders its children above the whole app. Unlike a native Modal, overlays stack in any order on iOS and stay
 * inside the gesture root. The session context is forwarded; navigation contexts are not.
 */
export function Portal({ children }: { children: ReactNode }) {
  const id = useId();
  const session = use(SessionContext);
  useLayoutEffect(
    () => setOverlay(id, <SessionContext value={session}>{children}</SessionContext>),
    [id, session, children],
  );
  useLayoutEffect(() => () => removeOverlay(id), [id]);
  return null;
}

export function OverlayHost({ children }: { children: ReactNode }) {
  const overlays = useStore(overlayStore, (state) => state.overlays);
  return (
    <>
      <View collapsable={false} aria-hidden={overlays.size > 0} style={styles.content}>
        {children}
      </View>
      {Array.from(overlays, ([id, content], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < overlays.size - 1}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
