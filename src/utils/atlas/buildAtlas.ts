import type { ArcTable, Atlas, AtlasTable, LinkRow } from '../../types/atlas';
import type { LngLat } from '../../types/geo';
import type { Passage } from '../../types/routes';
import type { TollMap } from '../../types/tollMap';

export const TRAITS = { stateToll: 1, privateToll: 2, ferry: 4, unpriced: 8 } as const;
const FIRST_CROSSING_TRAIT = 16;

function groupArcs(links: LinkRow[], placeCount: number, near: 0 | 1): ArcTable {
  const far = near ? 0 : 1;
  const first = new Int32Array(placeCount + 1);
  for (let index = 0; index < links.length; index++) {
    const row = links[index];
    first[row[near] + 1]++;
    if (row[2] === 2) first[row[far] + 1]++;
  }
  for (let place = 0; place < placeCount; place++) first[place + 1] += first[place];

  const table = { first, place: new Int32Array(first[placeCount]), link: new Int32Array(first[placeCount]) };
  const free = first.slice();
  function add(from: number, to: number, link: number) {
    table.place[free[from]] = to;
    table.link[free[from]++] = link;
  }
  for (let index = 0; index < links.length; index++) {
    const row = links[index];
    add(row[near], row[far], index);
    if (row[2] === 2) add(row[far], row[near], index);
  }
  return table;
}

export function buildAtlas({ places, links }: AtlasTable, townPositions: LngLat[], map: TollMap): Atlas {
  const positions = [...townPositions, ...places.map((row): LngLat => [row[1], row[2]])];
  const crossingTraits = new Map(
    [...map.crossings.keys()].map((id, index) => [id, FIRST_CROSSING_TRAIT << index]),
  );
  const tollOf = (system: string) =>
    map.systems.get(system)?.isPrivate ? TRAITS.privateToll : TRAITS.stateToll;

  function traitOf(passage: Passage): number {
    switch (passage.kind) {
      case 'section':
        return tollOf(map.sections[passage.section].system);
      case 'ticket':
        return tollOf(passage.system);
      case 'crossing':
        return crossingTraits.get(passage.crossing) ?? 0;
      case 'linkFee':
        return TRAITS.privateToll | TRAITS.unpriced;
      case 'ferry':
        return (
          TRAITS.ferry | (map.ferries.find(({ id }) => id === passage.line)?.fares[1] ? 0 : TRAITS.unpriced)
        );
      default:
        return 0;
    }
  }

  const traits = new Uint16Array(links.length);
  links.forEach((row, link) => row[7]?.forEach(passage => (traits[link] |= traitOf(passage))));
  return {
    positions,
    links,
    traits,
    crossingTraits,
    leaving: groupArcs(links, positions.length, 0),
    arriving: groupArcs(links, positions.length, 1),
  };
}
