/** A phone presses every role of control from a keyboard by itself. */
export const spaceKeyPresses = (_onPress: () => void): object => ({});
