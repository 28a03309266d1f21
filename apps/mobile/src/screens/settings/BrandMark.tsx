import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import icon from '../../../assets/icon.png';
import { radius } from '../../theme';

export function BrandMark() {
  return <Image accessibilityLabel="Ferrule icon" source={icon} style={styles.image} />;
}

const styles = StyleSheet.create({ image: { width: 32, height: 32, borderRadius: radius.sm } });
