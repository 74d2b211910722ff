import { space } from '../../theme/scales';

/** A ref. What is dragged moves with the mouse, so a browser takes a drag that starts on a button for a click on it. */
export function dragEatsClick(element: HTMLElement | null): () => void {
  const controller = new AbortController();
  const options = { capture: true, signal: controller.signal };
  let down = { clientX: 0, clientY: 0 };
  element?.addEventListener('pointerdown', event => (down = event), options);
  element?.addEventListener(
    'click',
    event => {
      const isByPointer = event.detail > 0;
      const moved = Math.hypot(event.clientX - down.clientX, event.clientY - down.clientY);
      if (isByPointer && moved > space.sm) event.stopPropagation();
    },
    options,
  );
  return () => controller.abort();
}
