import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '../theme';
import { Icon, type IconName } from './Icon';
import type { TextColor } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: TextColor;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, disabled }: IconButtonProps) {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
