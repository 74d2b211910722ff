import fc from 'fast-check';
import rows from '../../../data/cars.json';
import { commonCars } from './catalogue';
import { indexCatalogue } from './catalogueIndex';
import { searchVehicles } from './catalogueSearch';
import { findVehicle, listMakes, listModels, listTrims, listYears } from './catalogueSteps';

const vehicle = (make, model, year, trim, fuelType = 'petrol', cycle = 'NEDC') => ({
  sourceId: [make, model, year, trim].join('/'),
  ...{ make, model, year, trim, fuelType, cycle, mixedL100: 6, tollClass: 1 },
});

const common = commonCars(rows);
const others = [
  vehicle('Acura', 'ILX', 2013, '2.4L MT6 FWD', 'petrol', 'EPA'),
  vehicle('Ford', 'Focus', 2016, '2.0L AT6 FWD', 'petrol', 'EPA'),
  vehicle('Ford', 'Focus', 2001, '2.0L MT5 FWD', 'petrol', 'EPA'),
  vehicle('Ford', 'Focus', 2014, 'A 2.0L AT6 FWD', 'petrol', 'EPA'),
  vehicle('Ford', 'Focus', 2014, '1.0 EcoBoost MT6'),
  vehicle('Ford', 'B-MAX', 2014, '1.4 MT5'),
  vehicle('Mercedes-Benz', 'C-Class', 2018, 'C 180 AT9'),
  vehicle('Mercedes-Benz', 'C-Class', 2018, 'C300 AT9'),
  vehicle('Fiat', 'Egea', 2019, '1.6 Lounge 4 Door', 'diesel', 'WLTP'),
  vehicle('DS', 'DS 4', 2022, 'PureTech 130'),
];
const offline = indexCatalogue(common);
const index = indexCatalogue([...common, ...others]);
const namesOf = ({ items }) => items.map(item => item.name);
const found = (text, within = index) =>
  searchVehicles(within, text).items.map(car => `${car.model} ${car.year} ${car.trim}`);

test('the common cars keep the ids that garages hold', () => {
  expect(common[0].sourceId).toBe('fiat-egea-2022-sedan-1-4-fire-95-hp');
  expect(findVehicle(index, 'tesla-model-y-2024-arkadan-cekis').kwh100).toBe(15.7);
  expect(new Set(common.map(car => car.sourceId)).size).toBe(rows.length);
});

describe('free text', () => {
  test.each([
    ['CLİO 2019', 'Clio 2019 1.5 dCi 90 HP'],
    ['clıo 2019 model', 'Clio 2019 1.5 dCi 90 HP'],
    ['SKODA BENZİNLİ', 'Octavia 2025 1.5 TSI mHEV 150 HP DSG'],
    ['c-hr', 'C-HR 2023 1.8 Hybrid e-CVT'],
    ['vw golf 1,6tdi', 'Golf 2014 1.6 TDI 105 HP DSG'],
    ['tipo 1.6 multijet', 'Egea 2016 Hatchback 1.6 Multijet 120 HP'],
    ['i 20 2014', 'i20 2014 1.4 MPI 100 HP Otomatik'],
    ['mercedes c180', 'C-Class 2018 C 180 AT9'],
    ['mercedes c serisi 300', 'C-Class 2018 C300 AT9'],
    ['clio otomatik', 'Clio 2022 1.0 TCe 90 HP X-Tronic'],
    ['yamaha motosiklet', 'NMAX 125 2017 125 cc'],
    ['2019 compact diesel ford', 'Focus 2019 1.5 EcoBlue Otomatik'],
    ['peugeot 2008', '2008 2024 1.2 PureTech 130 HP EAT8'],
    ['2008 2024', '2008 2024 1.2 PureTech 130 HP EAT8'],
    ['symbol 2008 dizel', 'Symbol 2008 1.5 dCi 65 HP'],
  ])('"%s" finds only %s', (text, name) => {
    expect(found(text)).toEqual([name]);
  });

  test.each(['lada', 'lada dizel', 'toyota hilux 2019', 'togg dizel', 'fiat clio', 'lada lpg'])(
    '"%s" finds nothing, and offers no other vehicle',
    text => expect(searchVehicles(index, text)).toEqual({ total: 0, items: [] }),
  );

  test('a missing year gives the nearest, and says so', () => {
    expect(searchVehicles(offline, 'egea 2019 dizel')).toMatchObject({
      total: 2,
      nearestYears: { asked: 2019, offered: [2016] },
    });
    const corollas = searchVehicles(offline, 'corolla 2019');
    expect(corollas.items.map(car => car.year)).toEqual([2023, 2014, 2014, 2014]);
    expect(corollas.nearestYears.offered).toEqual([2023, 2014]);
    expect(searchVehicles(offline, 'clio 2019').nearestYears).toBeUndefined();
  });

  test("an American car of the year follows Europe's of the years beside it", () => {
    expect(found('focus 2016')).toEqual([
      'Focus 2014 HB 1.6 TDCi 115 HP',
      'Focus 2019 1.5 EcoBlue Otomatik',
      'Focus 2014 1.0 EcoBoost MT6',
      'Focus 2016 2.0L AT6 FWD',
    ]);
    expect(found('focus 2001')).toEqual(['Focus 2001 2.0L MT5 FWD']);
  });

  test('a car of the year leads, but does not hide the common ones near it', () => {
    expect(found('egea 2019 dizel').map(name => name.slice(0, 9))).toEqual([
      'Egea 2019',
      'Egea 2016',
      'Egea 2016',
    ]);
  });

  test("a generation's number, or a detail of far-off years, does not steer the search", () => {
    expect(searchVehicles(index, 'egea 4')).toMatchObject({ total: 5, ignoredWords: ['4'] });
    expect(searchVehicles(index, 'focus ecoboost 2001')).toMatchObject({
      total: 1,
      ignoredWords: ['ecoboost'],
    });
  });

  test('an unknown trim level is left out, and named', () => {
    expect(searchVehicles(index, 'egea Easy 1.3 dizel')).toMatchObject({ total: 1, ignoredWords: ['Easy'] });
  });

  test('LPG finds the petrol car where none is built for it', () => {
    const { items, ignoredWords } = searchVehicles(index, 'linea LPG');
    expect([items.map(car => car.fuelType), ignoredWords]).toEqual([['petrol'], ['LPG']]);
    expect(searchVehicles(index, 'sandero lpg').items.map(car => car.fuelType)).toEqual(['lpg', 'lpg']);
  });

  test('common cars come first, but a name beats a word in a trim', () => {
    const { total, items } = searchVehicles(index, '', { limit: 100 });
    expect(total).toBe(common.length + others.length);
    expect(items.findIndex(car => !car.isCommon)).toBe(common.length);
    expect(items.at(-1).make).toBe('Acura');
    expect(found('ds')[0]).toBe('DS 4 2022 PureTech 130');
  });

  test('every vehicle is found by its own name, and at each keystroke on the way', () => {
    for (const { make, model, year, sourceId } of index.cars) {
      const text = `${make} ${model} ${year}`;
      for (let length = 1; length <= text.length; length++) {
        const { items } = searchVehicles(index, text.slice(0, length), { limit: 100 });
        expect([text.slice(0, length), items.some(car => car.sourceId === sourceId)]).toEqual([
          text.slice(0, length),
          true,
        ]);
      }
    }
  });

  test('pages of any text join up to the whole list', () => {
    const word = fc.oneof(fc.constantFrom('ford', 'f', '2016', 'dizel', 'lpg', '1.6', 'suv'), fc.string());
    fc.assert(
      fc.property(fc.array(word, { maxLength: 3 }), fc.integer({ min: 1, max: 30 }), (words, limit) => {
        const text = words.join(' ');
        const whole = searchVehicles(index, text, { limit: 1000 });
        const pages = [];
        for (let offset = 0; offset < whole.total; offset += limit) {
          pages.push(...searchVehicles(index, text, { offset, limit }).items);
        }
        expect(pages).toEqual(whole.items);
      }),
      { seed: 11 },
    );
  });
});

describe('the steps', () => {
  test('put what is common in Turkey first', () => {
    const makes = namesOf(listMakes(index));
    expect([...makes.slice(0, 2), ...makes.slice(-3)]).toEqual(['Fiat', 'Renault', 'Acura', 'DS', 'Yamaha']);
    expect(namesOf(listModels(index, 'FORD'))).toEqual([
      'Focus',
      'Fiesta',
      'Tourneo Courier',
      'Transit',
      'B-MAX',
    ]);
    expect(namesOf(listYears(index, 'ford', 'focus'))).toEqual(['2019', '2016', '2014', '2001']);
    expect(listTrims(index, 'Ford', 'Focus', 2014).items.map(car => car.trim)).toEqual([
      'HB 1.6 TDCi 115 HP',
      '1.0 EcoBoost MT6',
      'A 2.0L AT6 FWD',
    ]);
  });

  test('reach every vehicle once', () => {
    const reached = namesOf(listMakes(index)).flatMap(make =>
      namesOf(listModels(index, make)).flatMap(model =>
        namesOf(listYears(index, make, model)).flatMap(year => listTrims(index, make, model, +year).items),
      ),
    );
    expect(reached).toEqual(index.cars);
  });

  test('are empty for an unknown name', () => {
    expect([listModels(index, 'constructor'), listYears(index, 'Ford', 'T')]).toEqual([
      { items: [] },
      { items: [] },
    ]);
  });
});
