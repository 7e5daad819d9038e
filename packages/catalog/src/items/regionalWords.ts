import { createWordList } from '../searchWords';

/** The regional and everyday words for a word of the catalog. All are normalized. */
export const REGIONAL_WORDS: Record<string, string[]> = {
  seat: ['seater'],
  'corner sofa': ['sectional', 'sofa esquinero', 'sillon esquinero'],
  loveseat: ['2 seater', '2 seat', 'love seat', '2 cuerpos'],
  plazas: ['cuerpos', 'puestos'],
  '2': ['two', 'dos'],
  '3': ['three', 'tres'],
  '4': ['four', 'cuatro'],
  '6': ['six', 'seis'],
  '10': ['ten', 'diez'],
  armchair: ['accent chair', 'poltrona'],
  pouf: ['hassock', 'puff'],
  'bean bag': ['beanbag', 'fiaca'],
  'mesa auxiliar': ['mesa lateral', 'mesa de arrimo'],
  tv: ['pantalla plana', 'telly', 'flat screen', 'flatscreen'],
  'tv stand': ['centro de entretenimiento', 'tv cabinet', 'tv table', 'entertainment center', 'rack de tv'],
  bookcase: ['book case', 'book shelf', 'etagere'],
  estante: ['anaquel'],
  sideboard: ['trinchador', 'bufetera', 'vajillero'],
  taburete: ['banquillo', 'piso'],
  'bar stool': ['barstool'],
  'double bed': ['full bed', 'cama de 2 plazas', 'mattress', 'colchon', 'somier', 'sommier'],
  'single bed': ['cama de una plaza', 'cama de 1 plaza'],
  litera: ['cama marinera', 'camarote'],
  crib: ['corral'],
  wardrobe: ['almirah', 'guardarropa', 'escaparate'],
  dresser: ['tallboy', 'gavetero', 'chifonier'],
  nightstand: ['mesa de luz', 'nochero', 'velador'],
  tocador: ['peinadora', 'coqueta'],
  cabinet: ['cupboard', 'unit', 'gabinete'],
  'base cabinet': [
    'countertop',
    'worktop',
    'benchtop',
    'kitchen counter',
    'lower cabinet',
    'mesada',
    'bajomesada',
    'meson',
    'encimera',
  ],
  'wall cabinet': ['overhead cabinet', 'alacena aerea', 'alacena', 'repostero'],
  cooktop: ['stovetop', 'burner', 'anafe', 'hornalla', 'hornilla'],
  range: ['stove', 'cooker', 'estufa'],
  hood: ['extractor fan', 'exhaust', 'rangehood', 'purificador'],
  'kitchen sink': ['bacha', 'lavaplatos', 'lavatrastes', 'lavadero', 'fregador'],
  dishwasher: ['lavatrastes', 'dish washer'],
  refrigerator: ['frigobar', 'icebox', 'refrigeradora', 'frigider'],
  kettle: ['pava', 'tetera'],
  secadora: ['secarropas'],
  'drying rack': ['airer', 'clothes horse', 'tender'],
  vacuum: ['roomba'],
  speaker: ['bafle', 'soundbar', 'hifi'],
  'air conditioner': ['aircon', 'air conditioning', 'minisplit'],
  'water heater': ['water tank', 'geyser', 'calefon', 'calefont', 'termotanque', 'terma'],
  boiler: ['furnace'],
  radiator: ['calefactor'],
  fan: ['abanico'],
  desk: ['computer desk', 'computer table'],
  bin: ['bote de basura', 'dustbin', 'wastebasket', 'tacho', 'caneca', 'zafacon'],
  washbasin: ['bacha', 'lavatorio'],
  vanity: ['vanitory', 'vanitorio'],
  toilet: ['commode', 'poceta', 'sanitario'],
  cesto: ['canasto'],
  'wall lamp': ['arbotante'],
  'ceiling light': ['downlight', 'recessed'],
  'floor lamp': ['standard lamp', 'lampara de piso'],
  rug: ['doormat', 'moqueta', 'felpudo'],
  blind: ['shutter'],
  cushions: ['almohada'],
  print: ['artwork', 'afiche'],
  plant: ['houseplant'],
  planter: ['flowerpot', 'matera'],
  'wood stove': ['woodburner', 'salamandra'],
  foosball: ['taca taca'],
  car: ['automovil'],
  motorhome: ['campervan', 'casa rodante'],
  pool: ['pileta'],
  slide: ['resbalin', 'rodadero'],
  seesaw: ['sube y baja', 'teeter totter'],
  trampoline: ['brincolin'],
  grill: ['braai', 'barbeque'],
  'sun lounger': ['asoleadora'],
  parasol: ['patio umbrella', 'quitasol'],
  gazebo: ['quincho', 'kiosco'],
  fence: ['reja', 'barda', 'cerco'],
  gate: ['tranquera'],
  shed: ['galpon'],
  'dog house': ['doghouse', 'cucha'],
  'lawn mower': ['lawnmower', 'podadora'],
  mailbox: ['letterbox', 'postbox'],
  path: ['footpath', 'vereda'],
  footstool: ['foot rest'],
  'sofa bed': ['sleeper sofa', 'sillon cama', 'pull out couch', 'pull out sofa'],
  'filing cabinet': ['archivero'],
  treadmill: ['running machine', 'caminadora', 'trotadora'],
  clothesline: ['tendal'],
  'standing mirror': ['full length mirror', 'espejo de cuerpo entero'],
  huerto: ['huerta'],
  jardin: ['terraza', 'patio'],
  'office chair': ['ergonomic chair', 'silla ergonomica'],
  workbench: ['work bench'],
  sandbox: ['sand pit'],
  hedge: ['cerco vivo'],
  cradle: ['minicuna'],
  perchero: ['percha'],
  cafetera: ['maquina de cafe'],
};

/** Each regional word of a query doubles its readings. */
const MAX_READING_COUNT = 8;

/** Returns `query`, followed by its readings with regional words replaced by those of the catalog. */
export function getQueryReadings(query: string): string[] {
  const readings = [createWordList(query)];
  for (const [catalogWord, regionalWords] of Object.entries(REGIONAL_WORDS)) {
    for (const word of regionalWords) {
      for (const reading of readings.filter((text) => text.includes(` ${word}`))) {
        const nextReading = reading.replace(new RegExp(` ${word}(e?s)? `), ` ${catalogWord} `);
        if (nextReading !== reading && readings.length < MAX_READING_COUNT) readings.push(nextReading);
      }
    }
  }
  return readings;
}

export function isRegionalWord(term: string): boolean {
  return Object.values(REGIONAL_WORDS).some((regionalWords) => regionalWords.includes(term));
}
