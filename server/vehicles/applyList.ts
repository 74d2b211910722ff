import { counted } from '../imports/counted';
import { hasLostMost, isJump } from '../imports/jumps';
import type { Change, Plan } from '../subject';
import { spellAlike } from './cleaning/spelling';
import { COMMON_CARS, type VehicleTable, isSameVehicle, readTable, writeTable } from './table';
import { type Vehicle, type VehicleList, publisherOf } from './vehicle';

const FIGURES = ['cityL100', 'highwayL100', 'mixedL100', 'kwh100'] as const;
const LABELS = { cityL100: 'city', highwayL100: 'highway', mixedL100: 'combined', kwh100: 'kWh' };

const nameOf = ({ make, model, year, trim }: Vehicle) => `${make} ${model} ${year} ${trim}`.trim();

function detailsOf(vehicle: Vehicle): string {
  const figures = FIGURES.filter(name => vehicle[name]).map(name => `${LABELS[name]} ${vehicle[name]}`);
  const tollClass = vehicle.tollClass ? [`class ${vehicle.tollClass}`] : [];
  return [vehicle.fuelType, ...figures, vehicle.cycle, ...tollClass].join(', ');
}

function changeOf(before: Vehicle | undefined, after: Vehicle): Change {
  const renaming = before && nameOf(before) !== nameOf(after) ? `${nameOf(after)}: ` : '';
  return {
    what: nameOf(before ?? after),
    before: before && detailsOf(before),
    after: renaming + detailsOf(after),
  };
}

const jumpsOf = (before: Vehicle, after: Vehicle) =>
  FIGURES.flatMap(name => {
    const [from, to] = [before[name], after[name]];
    return from && to && isJump(from, to)
      ? `${nameOf(after)}: ${LABELS[name]} moves from ${from} to ${to}.`
      : [];
  });

function lossOf({ wholeOf, vehicles }: VehicleList, known: Vehicle[]): string[] {
  const had = known.filter(vehicle => publisherOf(vehicle.source) === wholeOf).length;
  return hasLostMost(had, vehicles.length)
    ? [`The list has ${counted(vehicles.length, 'vehicle')}, and had ${had}.`]
    : [];
}

/** Adds and updates. Nothing leaves the catalogue unless a row asks for that. */
export function applyList(current: VehicleTable, list: VehicleList): Plan<VehicleTable> {
  const vehicles = readTable(current);
  const listed = new Set(list.vehicles.map(vehicle => vehicle.sourceId));
  const known = [...vehicles.values()];
  const holds = lossOf(list, known);
  const notes = [...list.notes];
  const changes: Change[] = [];
  const counts = { new: 0, changed: 0, removed: 0 };

  const settled = [...COMMON_CARS.values(), ...known.filter(vehicle => !listed.has(vehicle.sourceId))];
  for (const vehicle of spellAlike(list.vehicles, settled)) {
    const before = vehicles.get(vehicle.sourceId);
    // Another edition of the same figures is no change.
    if (before && isSameVehicle(before, { ...vehicle, source: before.source })) continue;
    vehicles.set(vehicle.sourceId, vehicle);
    counts[before ? 'changed' : 'new']++;
    changes.push(changeOf(before, vehicle));
    if (before) holds.push(...jumpsOf(before, vehicle));
  }
  for (const id of list.removals) {
    const before = vehicles.get(id);
    if (!before || COMMON_CARS.has(id)) continue;
    vehicles.delete(id);
    counts.removed++;
    changes.push({ what: nameOf(before), before: detailsOf(before) });
  }
  if (list.removals.some(id => COMMON_CARS.has(id))) {
    notes.push('The common cars ship with the app, and stay.');
  }

  const tally = Object.entries(counts).map(([what, count]) => `${count.toLocaleString('en')} ${what}`);
  return {
    next: changes.length ? writeTable(vehicles.values()) : current,
    summary: `${tally.join(', ')}; ${counted(vehicles.size, 'vehicle')} in all`,
    changes,
    holds,
    notes,
  };
}
