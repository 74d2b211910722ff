import { space } from '../../theme/scales';

/** A ref. The panel moves with the mouse, so a browser takes a drag that starts on a button for a click on it. */
export function dragEatsClick(element: HTMLElement | null): () => void {
  const controller = new AbortController();
  const options = { capture: true, signal: controller.signal };
  let downAt = 0;
  element?.addEventListener('pointerdown', event => (downAt = event.clientY), options);
  element?.addEventListener(
    'click',
    event => {
      const isByPointer = event.detail > 0;
      if (isByPointer && Math.abs(event.clientY - downAt) > space.sm) event.stopPropagation();
    },
    options,
  );
  return () => controller.abort();
}
