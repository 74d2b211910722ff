export interface TripOptions {
  /** With the driver. */
  passengers: number;
  ac: boolean;
  roofBox: boolean;
  avoidFerries: boolean;
}

export type TripEnd = 'from' | 'to';

export type PlaceFailure = 'samePlace' | 'outsideTurkey' | 'carFree';

export type RadarFailure =
  'offline' | 'unavailable' | 'busy' | 'badKey' | 'quota' | 'badReply' | 'replyTooLarge';

export type TripFailure = PlaceFailure | RadarFailure | 'noRoute' | 'needsFerry' | 'needsToll' | 'unexpected';

export type Outcome<Value, Failure> =
  { value: Value; failure?: undefined } | { value?: undefined; failure: Failure };
