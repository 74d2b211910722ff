import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactNode } from 'react';

const NO_BOX = { display: 'contents' };

/** A ref, so it runs at each return. A scroll that ended under cover was reported as being at the top. */
function reportScroll(holder: HTMLElement | null): void {
  const scrolled = Array.from(holder?.querySelectorAll('div') ?? []).find(({ scrollTop }) => scrollTop > 0);
  scrolled?.dispatchEvent(new Event('scroll'));
}

/** A covered screen has no size in a browser, and a FlashList on it would measure itself for ever. */
export const WhileInFront = ({ children }: { children: ReactNode }) => (
  <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>
    <div ref={reportScroll} style={NO_BOX}>
      {children}
    </div>
  </Activity>
);
