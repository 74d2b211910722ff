import type { ShownFailure, TripFailure } from '../../types/trip';
import { useConnection } from '../useConnection';

/** A request cannot tell why it got no answer. Only the device knows that it is offline. */
export function useShownFailure(failure?: TripFailure): ShownFailure | undefined {
  const isOffline = useConnection(connection => connection.isOffline);
  return isOffline && (failure === 'unreachable' || failure === 'unavailable') ? 'offline' : failure;
}
