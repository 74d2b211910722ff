import type { ArcTable, Atlas, AtlasTable } from '../../types/atlas';
import type { LngLat } from '../../types/geo';
import type { Passage } from '../../types/routes';
import type { TollMap } from '../../types/tollMap';

export const TRAITS = { stateToll: 1, privateToll: 2, ferry: 4, unpriced: 8 } as const;
const FIRST_CROSSING_TRAIT = 16;

function groupArcs(near: number[], far: number[], ways: number[], placeCount: number): ArcTable {
  const first = new Int32Array(placeCount + 1);
  for (let link = 0; link < ways.length; link++) {
    first[near[link] + 1]++;
    if (ways[link] === 2) first[far[link] + 1]++;
  }
  for (let place = 0; place < placeCount; place++) first[place + 1] += first[place];

  const table = { first, place: new Int32Array(first[placeCount]), link: new Int32Array(first[placeCount]) };
  const free = first.slice();
  function add(from: number, to: number, link: number) {
    table.place[free[from]] = to;
    table.link[free[from]++] = link;
  }
  for (let link = 0; link < ways.length; link++) {
    add(near[link], far[link], link);
    if (ways[link] === 2) add(far[link], near[link], link);
  }
  return table;
}

export function buildAtlas(
  { places, passageLists, ...links }: AtlasTable,
  townPositions: LngLat[],
  map: TollMap,
): Atlas {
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

  const listTraits = passageLists.map(list => list.reduce((all, passage) => all | traitOf(passage), 0));
  return {
    positions,
    links,
    passageLists,
    crossingTraits,
    traits: new Uint16Array(links.passages.map(list => listTraits[list])),
    leaving: groupArcs(links.from, links.to, links.ways, positions.length),
    arriving: groupArcs(links.to, links.from, links.ways, positions.length),
  };
}
