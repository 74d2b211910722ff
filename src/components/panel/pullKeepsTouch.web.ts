/** A browser takes a finger that moves down for a scroll, even with nothing above. */
export function pullKeepsTouch(view: unknown): void {
  const scroller = view as HTMLElement | null;
  let start: Touch | undefined;
  let isPull: boolean | undefined;

  function noteStart({ touches }: TouchEvent) {
    start = scroller && scroller.scrollTop < 1 ? touches[0] : undefined;
    isPull = undefined;
  }

  function holdPull(event: TouchEvent) {
    if (!start) return;
    const { clientX, clientY } = event.touches[0];
    isPull ??= clientY - start.clientY > Math.abs(clientX - start.clientX);
    if (isPull && event.cancelable) event.preventDefault();
  }

  scroller?.addEventListener('touchstart', noteStart, { passive: true });
  scroller?.addEventListener('touchmove', holdPull, { passive: false });
}
