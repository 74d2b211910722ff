/** react-native-web lets the space bar press buttons only, not radios, switches or tabs. */
export const spaceKeyPresses = (onPress: () => void): object => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  },
});
