import type { Pricing } from '../../types/estimate';
import type { Calculation } from '../../types/history';
import type { RouteFacts } from '../../types/routes';
import type { Geometry } from '../../types/tables';
import { callAt } from '../along/callAt';
import { factsOfPath, weightsFor } from '../atlas/findAtlasRoutes';
import { joinAtlas } from '../atlas/joinAtlas';
import { stagesOf } from '../journey/stages';

/**
 * An entry's atlas route with its line, which a search at today's prices may no longer find.
 * Nothing for a route of Radar's, or once the atlas has changed.
 */
export function redraw(
  { journey, legs }: Calculation,
  pricing: Pricing,
  geometry: Geometry,
): RouteFacts[] | undefined {
  const drawn = stagesOf(journey).flatMap(({ from, to, calls }, index) => {
    const { id, path } = legs[index] ?? {};
    if (!path?.every(link => link < geometry.atlas.links.to.length)) return [];
    const leg = { from, to, skipped: [], bargains: {}, pricing };
    const ends = joinAtlas(leg, weightsFor(leg, geometry), geometry);
    const facts = ends && callAt(factsOfPath(path, ends, geometry), calls, geometry);
    return facts && facts.id === id ? facts : [];
  });
  return drawn.length === legs.length ? drawn : undefined;
}
