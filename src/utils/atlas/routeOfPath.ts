import type { Atlas } from '../../types/atlas';
import type { FoundRoute, Passage } from '../../types/routes';
import type { TollMap } from '../../types/tollMap';
import { pairTickets } from '../tolls/pairTickets';
import { TRAITS } from './buildAtlas';
import type { AtlasPath } from './searchAtlas';

export function routeOfPath({ links, places }: AtlasPath, atlas: Atlas, map: TollMap): FoundRoute {
  const line = [atlas.positions[places[0]]];
  const passages: Passage[] = [];
  let [km, seaKm, openRoadKm, minutes] = [0, 0, 0, 0];

  links.forEach((link, index) => {
    const row = atlas.links[link];
    km += row[3];
    minutes += row[4];
    openRoadKm += (row[3] * row[5]) / 100;
    if (atlas.traits[link] & TRAITS.ferry) seaKm += row[3];
    if (row[7]) passages.push(...row[7]);
    const through = row[0] === places[index] ? row[6] : [...row[6]].reverse();
    through.forEach(place => line.push(atlas.positions[place]));
    line.push(atlas.positions[places[index + 1]]);
  });

  const highwayShare = km > seaKm ? Math.min(1, openRoadKm / (km - seaKm)) : 0;
  return { km, seaKm, minutes, highwayShare, congestedShare: 0, charges: pairTickets(passages, map), line };
}
