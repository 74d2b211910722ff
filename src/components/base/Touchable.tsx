import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { opacity, size } from '../../theme/scales';
import { spaceKeyPresses } from './spaceKey';

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** Large enough for a thumb, and dimmed while pressed. */
export const Touchable = ({ style, role = 'button', ...props }: TouchableProps) => (
  <Pressable
    role={role}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      props.disabled && styles.disabled,
    ]}
    {...(role !== 'button' && spaceKeyPresses(props.onPress))}
    {...props}
  />
);
