import { TEMPLATE_CATEGORY_NAMES, type TemplateCategory, type TemplateSummary } from './templateSummary';

// The word lists of this file are normalized, and hold English and Spanish words together.

const DWELLING = 'home residential vivienda hogar residencial';
const DETACHED_HOUSE = `${DWELLING} house detached casa chalet chale unifamiliar`;

const CATEGORY_KEYWORDS: Record<TemplateCategory, string> = {
  houses: DETACHED_HOUSE,
  apartments: `${DWELLING} flat condo condominium city urban piso departamento depto condominio ciudad urbano`,
  mansions: `${DETACHED_HOUSE} luxury luxurious manor estate lujo lujosa lujoso casona hacienda quinta`,
  cabins: `${DETACHED_HOUSE} hut country holiday vacation weekend getaway rural campo casita choza vacaciones`,
  commercial: 'business comercial comercio local empresa',
  castles: 'fortress fort palace medieval historic old fortaleza palacio historico antiguo',
  stadiums: 'sport arena field deporte deportivo cancha',
  landmarks: 'monument famous historic ancient old wonder famoso historico antiguo maravilla',
};

/** In m² of floor area. */
const MAX_TINY_AREA = 65;
const MAX_SMALL_AREA = 100;
const MIN_LARGE_AREA = 220;
const MIN_FAMILY_BEDROOM_COUNT = 3;

const FACT_KEYWORDS: Record<string, (summary: TemplateSummary) => boolean> = {
  'tiny micro mini minicasa diminuta diminuto': ({ area }) => area <= MAX_TINY_AREA,
  'small little compact pequena pequeno chica chico compacta compacto': ({ area }) => area <= MAX_SMALL_AREA,
  'large big spacious grande amplia amplio': ({ area }) => area >= MIN_LARGE_AREA,
  'family familia familiar': ({ bedroomCount }) => bedroomCount >= MIN_FAMILY_BEDROOM_COUNT,
  'bedroom dormitorio habitacion recamara': ({ bedroomCount }) => bedroomCount > 0,
  'bungalow ranch': ({ category, floorCount }) => category === 'houses' && floorCount === 1,
  'site recinto': ({ areaKind }) => areaKind === 'site',
};

/** Other words for a word of the templates' English names and descriptions. */
export const SYNONYMS: Record<string, string> = {
  accessible: 'disabled disability senior elderly discapacidad movilidad reducida mayores adaptada',
  andalusian: 'spanish mediterranean andaluza espanola mediterranea mediterraneo cortijo hacienda colonial',
  balconies: 'balcony',
  balinese: 'tropical asian asiatica',
  barn: 'farm granja galpon',
  beach: 'sea seaside coast coastal ocean summer holiday vacation mar costa verano vacaciones palafito',
  boutique: 'shop store retail clothes tienda ropa',
  cafe: 'coffee shop bar restaurant bakery cafeteria restaurante panaderia pasteleria',
  canal: 'townhouse terraced row narrow amsterdam adosada adosado estrecha',
  cantilever: 'modern contemporary minimalist moderna moderno contemporanea minimalista',
  car: 'garage parking garaje cochera estacionamiento',
  container: 'prefab prefabricated modular prefabricada prefabricado',
  cottage: 'country countryside rural rustic stone campo campestre rustica rustico piedra',
  courtyard: 'atrium atrio',
  dormer: 'attic desvan',
  duplex: 'maisonette',
  earth: 'eco sustainable natural mud ecologica sostenible sustentable',
  farmhouse: 'country countryside rural ranch traditional granja finca rancho campestre tradicional',
  fjord: 'lake waterfront scandinavian nordic lago escandinava nordica',
  football: 'soccer',
  forest: 'woods mountain montana',
  garage: 'car parking cochera estacionamiento',
  garden: 'yard backyard',
  hearth: 'fireplace',
  hillside: 'sloping pendiente desnivel colina cerro',
  hotel: 'hostel inn guesthouse hostal posada pension',
  japanese: 'zen asian oriental asiatica asiatico',
  lift: 'elevator elevador',
  lodge: 'chalet chale cabin ski alpine rustic wood wooden cabana esqui rustica madera',
  mansard: 'attic buhardilla desvan',
  nordic: 'scandinavian modern minimalist escandinava escandinavo nordico moderna moderno minimalista',
  office: 'work workplace coworking trabajo despacho',
  parisian: 'french francesa frances',
  penthouse: 'rooftop luxury lujo',
  pool: 'swimming piscina pileta alberca',
  porch: 'veranda galeria',
  quincha: 'eco sustainable natural mud ecologica sostenible sustentable bahareque',
  solar: 'eco sustainable ecologica sostenible sustentable',
  student: 'shared roommate coliving compartido',
  studio: 'bedsit monoambiente',
  timber: 'wood wooden',
  town: 'townhouse terraced row city urban adosada adosado ciudad urbana',
  tub: 'jacuzzi spa',
  tudor: 'english traditional inglesa tradicional',
  yurt: 'tent glamping camping carpa',
};

/** Returns the words that apply to `summary` through its category and its figures. */
export function getTemplateKeywords(summary: TemplateSummary): string[] {
  return [
    ...Object.values(TEMPLATE_CATEGORY_NAMES[summary.category]),
    CATEGORY_KEYWORDS[summary.category],
    ...Object.keys(FACT_KEYWORDS).filter((keywords) => FACT_KEYWORDS[keywords](summary)),
  ];
}
