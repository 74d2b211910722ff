import { useState } from 'react';

const NORMAL_FONT_PIXELS = 16;

/** Follows the browser's font size setting. */
export function useTextScales() {
  const [scale] = useState(
    () => parseFloat(getComputedStyle(document.documentElement).fontSize) / NORMAL_FONT_PIXELS,
  );
  return { textScale: scale, manualTextScale: scale };
}
