import { palette } from './palette';

export const lightColors = {
  surface: palette.white,
  sunken: palette.grey50,
  hairline: palette.grey200,
  outline: palette.grey500,
  text: palette.grey900,
  quiet: palette.grey600,
  accent: palette.blue600,
  accentSoft: palette.blue50,
  /** Text and icons on any strong colour. */
  onStrong: palette.white,
  good: palette.green700,
  goodSoft: palette.green50,
  warning: palette.yellow800,
  warningSoft: palette.yellow50,
  danger: palette.red700,
  dangerSoft: palette.red50,
  fuel: palette.orange700,
  tolls: palette.violet600,
  ferries: palette.teal700,
  shadow: palette.shade,
  scrim: palette.deepShade,
  clear: palette.clear,
  mapSea: palette.daySea,
  mapAbroad: palette.dayAbroad,
  mapLand: palette.dayLand,
  mapBorder: palette.grey350,
  mapOtherRoute: palette.grey500,
};

export type ColorRole = keyof typeof lightColors;

export type Colors = Record<ColorRole, string>;

export const darkColors: Colors = {
  surface: palette.grey850,
  sunken: palette.grey800,
  hairline: palette.grey750,
  outline: palette.grey500,
  text: palette.grey50,
  quiet: palette.grey350,
  accent: palette.blue300,
  accentSoft: palette.blue900,
  onStrong: palette.grey900,
  good: palette.green300,
  goodSoft: palette.green900,
  warning: palette.yellow300,
  warningSoft: palette.yellow900,
  danger: palette.red300,
  dangerSoft: palette.red900,
  fuel: palette.orange300,
  tolls: palette.violet300,
  ferries: palette.teal300,
  shadow: palette.deepShade,
  scrim: palette.deepShade,
  clear: palette.clear,
  mapSea: palette.nightSea,
  mapAbroad: palette.nightAbroad,
  mapLand: palette.grey800,
  mapBorder: palette.grey600,
  mapOtherRoute: palette.grey500,
};
