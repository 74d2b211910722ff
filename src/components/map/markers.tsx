import type { ComponentProps } from 'react';
import { space, typeScale } from '../../theme/scales';
import type { ChargeLine } from '../../types/estimate';
import type { LngLat } from '../../types/geo';
import type { Viewport } from '../../types/map';
import type { Place, Town } from '../../types/places';
import { formatMoney } from '../../utils/i18n/format';
import { COST_LOOKS } from '../base/costLooks';
import type { MapMarker } from './canvasProps';
import { labelSpace } from './labelSpace';
import { Pin, PinLabel, TownLabel } from './pins';

// Only the biggest in view compete for room, or a village would be named where its city did not fit.
const TOWN_CANDIDATES = 36;
const MAX_END_LETTERS = 20;
const LETTER_WIDTH = 0.6 * typeScale.map.fontSize;
const LABEL_HEIGHT = typeScale.map.lineHeight + space.md;

interface Subjects {
  ends: Place[];
  charges: ChargeLine[];
  towns: Town[];
}

/** The trip's ends, then its charges from the dearest, then towns from the biggest, each labelled where there is room. */
export function markersFor({ ends, charges, towns }: Subjects, viewport: Viewport): MapMarker[] {
  const { shows, claim, reserve } = labelSpace(viewport);
  const [pins, labels, townLabels]: Omit<MapMarker, 'level'>[][] = [[], [], []];

  function addPin(
    key: string,
    position: LngLat,
    label: ComponentProps<typeof PinLabel>,
    anchors: MapMarker['anchor'][],
  ) {
    pins.push({ key, position, anchor: 'center', element: <Pin $color={label.color} /> });
    const width = label.text.length * LETTER_WIDTH + (label.icon ? space.xxl + space.sm : space.xl);
    const anchor = claim(position, [width, LABEL_HEIGHT], anchors);
    if (anchor) labels.push({ key: `${key}-label`, position, anchor, element: <PinLabel {...label} /> });
  }

  ends.forEach(({ label, lng, lat }, index) => {
    const text = label.length > MAX_END_LETTERS ? `${label.slice(0, MAX_END_LETTERS - 1)}…` : label;
    // On the side away from the other end, where the route is not.
    const away = lat >= (ends[1 - index]?.lat ?? lat) ? 'bottom' : 'top';
    addPin(`end-${index}`, [lng, lat], { text, color: 'text' }, [away, 'left', 'right']);
  });

  const dearestFirst = [...charges].sort(
    (a, b) => (b.amount ?? Number.MAX_VALUE) - (a.amount ?? Number.MAX_VALUE),
  );
  dearestFirst.forEach(({ id, kind, amount, position }, index) => {
    const text = amount === null ? '?' : formatMoney(amount);
    if (position) {
      addPin(`${id}-${index}`, position, { text, ...COST_LOOKS[kind] }, ['left', 'right', 'top', 'bottom']);
    }
  });

  pins.forEach(({ position }) => reserve(position, [space.xl, space.xl]));
  for (const { label, lng, lat, rank } of towns
    .filter(town => shows([town.lng, town.lat]))
    .slice(0, TOWN_CANDIDATES)) {
    const position: LngLat = [lng, lat];
    const anchor = claim(position, [label.length * LETTER_WIDTH + space.md, LABEL_HEIGHT], ['bottom']);
    if (anchor) {
      townLabels.push({ key: `town-${rank}`, position, anchor, element: <TownLabel name={label} /> });
    }
  }
  return [townLabels, pins, labels].flatMap((markers, level) =>
    markers.map(marker => ({ ...marker, level })),
  );
}
