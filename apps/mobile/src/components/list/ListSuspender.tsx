import { Activity, useDeferredValue, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';

interface ListSuspenderProps {
  children: ReactElement;
}

/**
 * Stops a virtualized list's effects while a navigator hides its screen with `display: none`. The list would
 * otherwise measure every row as 0 high and mount all of them. A covered screen that keeps its layout, as during
 * a native transition, is not affected.
 */
export function ListSuspender({ children }: ListSuspenderProps) {
  const isVisible = useIsScreenVisible();
  const containerRef = useRef<View>(null);
  const [isCollapsed, setIsCollapsed] = useState(false);
  useLayoutEffect(() => {
    setIsCollapsed(!isVisible && containerRef.current?.getBoundingClientRect().height === 0);
  }, [isVisible]);
  // Without its effects, FlashList keeps its row range and reads past the end of shorter data. It therefore
  // receives no new props until one render after its effects have restarted.
  const isFrozen = useDeferredValue(isCollapsed) || isCollapsed;
  const [frozenChildren, setFrozenChildren] = useState<ReactElement>();
  if (isFrozen !== (frozenChildren !== undefined)) setFrozenChildren(isFrozen ? children : undefined);
  return (
    <View ref={containerRef} style={styles.container}>
      <Activity mode={isCollapsed ? 'hidden' : 'visible'}>{frozenChildren ?? children}</Activity>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
