export interface RadarSettings {
  key: string;
  /** With no slash at the end. */
  url: string;
}
