import { memo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SvgUri } from 'react-native-svg';
import { size } from '../../theme/scales';

// One function for every render, since SvgUri fetches again when it changes.
const leaveOut = () => {};

/** A logo that cannot be fetched or drawn is left out, and the credit beside it still names Radar. */
export const RadarLogo = memo(({ url }: { url: string }) => (
  <ErrorBoundary fallback={null}>
    <SvgUri uri={url} {...size.logo} onError={leaveOut} />
  </ErrorBoundary>
));
