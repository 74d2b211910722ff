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

  const { from, metres, seconds, openRoadPercent, drawnThrough } = atlas.links;
  links.forEach((link, index) => {
    const linkKm = metres[link] / 1000;
    km += linkKm;
    minutes += seconds[link] / 60;
    openRoadKm += (linkKm * openRoadPercent[link]) / 100;
    if (atlas.traits[link] & TRAITS.ferry) seaKm += linkKm;
    passages.push(...atlas.passageLists[atlas.links.passages[link]]);
    const through = drawnThrough[link] ? drawnThrough[link].split(' ') : [];
    if (from[link] !== places[index]) through.reverse();
    through.forEach(place => line.push(atlas.positions[Number(place)]));
    line.push(atlas.positions[places[index + 1]]);
  });

  const highwayShare = km > seaKm ? Math.min(1, openRoadKm / (km - seaKm)) : 0;
  return { km, seaKm, minutes, highwayShare, congestedShare: 0, charges: pairTickets(passages, map), line };
}
