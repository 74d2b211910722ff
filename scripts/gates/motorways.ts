import type { LngLat } from '../../src/types/geo';

export interface Interchange {
  id: string;
  /** Where it lies on the motorway, when its plaza is too far from the motorway to tell. */
  at?: LngLat;
  /** Its plazas, if not just the one named `id`. The first one that a route passes is the one it used. */
  plazas?: string[];
  /** Half interchanges: other plazas serve the side that faces the next interchange. */
  onwardPlazas?: string[];
  /** Other plazas serve traffic that leaves here. */
  exitPlazas?: string[];
}

const junction = (id: string, at: LngLat): Interchange => ({ id, at, plazas: [] });

const CEYHAN_FORK = junction('ceyhan-fork', [35.955, 37.006]);
const TOPRAKKALE_FORK = junction('toprakkale-fork', [36.108, 37.06]);
const ERZIN_FORK = junction('erzin-fork', [36.1255, 36.959]);
const YENICE: Interchange = { id: 'yenice', at: [34.9645, 37.008] };
const ODAYERI: Interchange = { id: 'odayeri', at: [28.843, 41.233], plazas: ['odayeri', 'agacli'] };

/**
 * Each tolled motorway's interchanges in road order, a list for each branch. A plain name is an
 * interchange with the one plaza of that name. Liman and Küçükılıçlı are left out: they share an
 * interchange, and every price, with Muallimköy and Kınalı.
 * A system that is not listed has no gates and is matched by its plazas alone.
 */
// prettier-ignore
export const MOTORWAYS: Record<string, (string | Interchange)[][]> = {
  'anadolu-camlica-akinci': [[
    'anadolu-camlica', { id: 'samandira', at: [29.205, 40.9825] }, 'sultanbeyli',
    { id: 'mecidiye', at: [29.312, 40.9465] }, 'kurtkoy', 'orhanli', 's-pinar', 'gebze-org-san-bolgeleri',
    'gebze', 'muallimkoy', 'dil-iskelesi', { id: 'bati-hereke', onwardPlazas: ['dogu-hereke'] }, 'korfez',
    { id: 'bati-izmit', at: [29.85, 40.7685] }, 'kandira', 'kartepe', 'dogu-izmit', 'sapanca', 'adapazari',
    'bekirpasa', 'akyazi', { id: 'topagac', plazas: [], onwardPlazas: ['topagac'] }, 'hendek',
    'duzce-golyaka', 'duzce-organize-san', 'kaynasli', 'abant', 'bolu-bati', 'caydurt', 'yenicaga',
    'dortdivan', 'gerede', 'pelitcik-camlidere', 'celtikci-kizilcahamam', 'akinci',
  ]],
  'izmir-cesme': [['seferihisar-guzelbahce', 'urla', 'karaburun', 'zeytinler', 'alacati', 'cesme']],
  'izmir-aydin': [['isikkent', 'tahtalicay-havalimani', 'torbali', 'belevi', 'germencik', 'aydin-bati']],
  'cukurova-adana-gaziantep': [
    [
      'adana-dogu-alin', 'ceyhan', CEYHAN_FORK, TOPRAKKALE_FORK, 'toprakkale', 'sakizgedigi', 'osmaniye',
      'duzici', 'bahce', 'komurler-nurdagi', 'narli', 'gaziantep-bati-alin',
    ],
    [CEYHAN_FORK, 'yumurtalik-serbest-b', ERZIN_FORK, 'erzin', 'dortyol', 'payas', 'iskenderun-osb', 'iskenderun'],
    [TOPRAKKALE_FORK, 'osmaniye-org-san', { ...ERZIN_FORK, at: [36.1165, 36.974] }],
  ],
  'cukurova-gaziantep-sanliurfa': [['gaziantep-dogu', 'nizip', 'birecik', 'suruc', 'sanliurfa']],
  'cukurova-nigde-mersin-adana': [
    [
      'golcuk-alin', 'nigde-kuzey', 'nigde-guney', 'kemerhisar', 'eminlik-alin', 'pozanti-kuzey',
      'pozanti-guney', 'tekir', 'camalan', YENICE,
    ],
    ['adana-bati-alin', YENICE, 'camtepe', 'tarsus', 'tarsus-osb', 'mersin-alin'],
  ],
  'avrupa-mahmutbey-edirne': [[
    'mahmutbey', 'ispartakule', { id: 'avcilar', at: [28.683, 41.0548], plazas: ['avcilar', 'esenyurt'] },
    'hadimkoy', 'catalca', 'k-burgaz', 'selimpasa', 'silivri', { id: 'kinali', at: [28.185, 41.119] },
    'cerkezkoy', 'corlu', 'saray', 'luleburgaz', 'babaeski', 'havsa', 'edirne',
  ]],
  'gebze-orhangazi-izmir-gebze-bursa': [[
    { id: 'osmangazi-koprusu-izmir-yonu', exitPlazas: ['osmangazi-koprusu-istanbul-yonu'] },
    { id: 'altinova', at: [29.487, 40.698] }, 'kilic', 'orhangazi', 'gemlik', 'bursa-serbest-bolge', 'bursa-kuzey',
  ]],
  'gebze-orhangazi-izmir-bursa-izmir': [[
    'bursa-bati', 'teknosab',
    { id: 'karacabey-mustafakemalpasa-1', onwardPlazas: ['karacabey-mustafakemalpasa-2'] }, 'susurluk',
    'balikesir-kuzey', 'balikesir-bati', 'savastepe', 'soma', 'kirkagac', 'akhisar', 'saruhanli', 'turgutlu',
    'izmir',
  ]],
  'yss-kuzey-cevre': [
    ['fenertepe', { id: 'isiklar', at: [28.828, 41.2125] }, { ...ODAYERI, at: [28.8398, 41.2222] }],
    [
      ODAYERI, 'uskumrukoy', 'riva', 'huseyinli', { id: 'resadiye', at: [29.277, 41.049] }, 'alemdag', 'pasakoy',
      { id: 'mecidiye', at: [29.327, 40.968] }, 'kurnakoy',
    ],
  ],
  'kmo-kinali-odayeri': [['kinali', 'silivri', 'catalca', 'nakkas', 'yassioren', 'tayakadin', 'fatih']],
  'kmo-kurtkoy-akyazi': [[
    'kurnakoy-2', { id: 'istanbulpark', at: [29.42, 40.9325] }, 'balcik', { id: 'mermerciler', at: [29.558, 40.8925] },
    { id: 'sevindikli', at: [29.762, 40.876], plazas: ['ilimtepe', 'sevindikli'] },
    { id: 'izmit-kuzey', at: [30.018, 40.797] }, { id: 'izmit-dogu', at: [30.042, 40.792] }, 'akmese',
    { id: 'adapazari-1', at: [30.353, 40.841], onwardPlazas: ['adapazari-2'] }, 'karasu', 'kmo-akyazi', 'tem-akyazi',
  ]],
  'menemen-aliaga-candarli': [
    ['menemen', 'eskifoca', 'yenifoca', 'aliaga-petkim', 'aliaga-osb', 'yenisakran', { id: 'candarli', at: [27.0608, 38.962] }],
  ],
  'ankara-nigde': [[
    'ankara-alin', 'karagedik', 'ahiboz', 'emirler', 'kulu-kirikkale', 'acikuyu', 'evren-sariyahsi',
    { id: 'agacoren', at: [33.963, 38.945], plazas: ['kirsehir', 'agacoren'] }, 'ortakoy', 'alayhan', 'derinkuyu',
    'ciftlik', 'nigde-alin',
  ]],
  'malkara-canakkale': [
    ['malkara-g-1', 'kavakkoy-g-2', 'gelibolu-kuzey-g-3', 'gelibolu-guney-g-4', '1915-canakkale-koprusu-g-5'],
  ],
};

/** Plazas whose booths, or the junction that stands for them, spread further than the usual reach. */
export const WIDE_PLAZAS: Record<string, number> = {
  'avrupa-mahmutbey-edirne:esenyurt': 250,
  'cesmeli-kizkalesi:erdemli-bati-sgs': 150,
  'cesmeli-kizkalesi:kumkuyu-sgs': 150,
  'cesmeli-kizkalesi:kizkalesi': 150,
};
