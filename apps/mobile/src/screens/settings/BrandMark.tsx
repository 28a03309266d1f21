import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { radius } from '../../theme';

// Metro resolves assets through require.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const ICON: number = require('../../../assets/icon.png');

export function BrandMark() {
  return <Image accessibilityLabel="Ferrule icon" source={ICON} style={styles.image} />;
}

const styles = StyleSheet.create({ image: { width: 32, height: 32, borderRadius: radius.sm } });
