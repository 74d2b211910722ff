import { size, space } from '../../theme/scales';
import type { Theme } from '../../theme/theme';

/** A list's row under a hairline, inset as its text is. */
export const ruled = ({ theme }: { theme: Theme }) => `
  margin: 0 ${space.lg}px;
  border-top-width: ${size.hairline}px;
  border-top-color: ${theme.colors.hairline};
`;
