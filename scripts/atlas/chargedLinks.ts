import type { LngLat } from '../../src/types/geo';
import type { Charge } from '../../src/types/routes';
import type { TollMap } from '../../src/types/tollMap';
import { ferryCharge } from '../../src/utils/ferries/findFerries';
import { metresBetween } from '../../src/utils/geo/distance';
import { findPassages } from '../../src/utils/tolls/findPassages';
import { leadsInto } from '../../src/utils/tolls/tollMap';
import { growPathTree, weighArcs } from '../roads/pathTree';
import { arcs, lineOf, nodes } from '../roads/roadGraph';
import { stepsOf } from '../roads/steps';
import { type Draft, type Stop, draftOf } from './drafts';
import { stopAt } from './stops';
import type { TolledRoads } from './tolledStretches';

export interface ChargedDraft extends Draft {
  /** Crossings, link fees and ferries. A ticket is not known until both of its ends are. */
  charges: Charge[];
  sections: number[];
}

const QUAY_METRES = 100;
const MAX_INTERCHANGE_MINUTES = 10;

function sailings(map: TollMap): ChargedDraft[] {
  const terminals = new Map<number, Stop>();
  const terminalAt = (node: number, name: string) =>
    terminals.get(node) ?? (terminals.set(node, stopAt(node, 'terminal', name)).get(node) as Stop);
  const isAt = (node: number, position: LngLat) => metresBetween(nodes[node], position) < QUAY_METRES;

  return map.ferries
    .filter(({ isInAtlas }) => isInAtlas)
    .flatMap(line => {
      const arc = arcs.find(
        ({ kind, from, to }) => kind === 'ferry' && isAt(from, line.a.position) && isAt(to, line.b.position),
      );
      if (!arc) throw new Error(`The road map has no ferry between the terminals of ${line.id}.`);
      const [a, b] = [terminalAt(arc.from, line.a.name), terminalAt(arc.to, line.b.name)];
      return [draftOf(a, b, [arc]), draftOf(b, a, [arc])].map((draft, side) => ({
        ...draft,
        charges: [ferryCharge(line, side === 1)],
        sections: [],
      }));
    });
}

/** Everything that is paid for, its stops, and the drives through an interchange that pass no plaza. */
export function chargedLinks(map: TollMap, { stretches, tolled }: TolledRoads) {
  const onRoads = stretches.map(({ path, names }): ChargedDraft => {
    const { passages } = findPassages(lineOf(path), stepsOf(path), map);
    const [from, to] = [path[0].from, path[path.length - 1].to];
    return {
      ...draftOf(stopAt(from, 'gateIn', names[0]), stopAt(to, 'gateOut', names[1]), path),
      charges: passages.filter(passage => passage.kind === 'crossing' || passage.kind === 'linkFee'),
      sections: passages.flatMap(passage => (passage.kind === 'section' ? passage.section : [])),
    };
  });
  const ticketed = onRoads.filter(({ sections }) => sections.length);
  const flat = [...onRoads.filter(({ sections }) => !sections.length), ...sailings(map)];

  const betweenGates = weighArcs(arc =>
    arc.kind === 'motorway' && !tolled.has(arc) ? arc.minutes : Infinity,
  );
  const onward = ticketed.flatMap(({ to: from, sections }) =>
    ticketed
      .filter(next => leadsInto(map.sections[sections[sections.length - 1]], map.sections[next.sections[0]]))
      .flatMap(({ from: to }) => {
        const end = to.joins[0].node;
        const path = growPathTree(from.joins[0].node, betweenGates, end, MAX_INTERCHANGE_MINUTES).pathTo(end);
        // Some forks have no ramp for a sharp turn.
        return path ? [draftOf(from, to, path)] : [];
      }),
  );
  const stops = [...new Set([...ticketed, ...flat].flatMap(({ from, to }) => [from, to]))];
  return { stops, stretches: ticketed, flat, onward };
}
