import { StyleSheet, View } from 'react-native';

import { radius, useStyles, type Theme } from '../theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles(createStyles);
  const percentage = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: { borderRadius: radius.pill, overflow: 'hidden', backgroundColor: colors.hairline },
    fill: { height: 8, backgroundColor: colors.accent },
  });
