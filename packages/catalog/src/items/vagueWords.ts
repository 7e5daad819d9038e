const COLORS = 'black white grey gray red blue green yellow orange pink brown silver gold cream navy';
const SPANISH_COLORS = 'negro negra blanco blanca gris rojo roja azul verde amarillo amarilla naranja rosa';
const SIZES = 'big large small little tall low long wide narrow mini double round square corner';
const SPANISH_SIZES = 'grande pequeno pequena alto alta bajo baja largo larga doble redondo redonda esquina';
const MATERIALS = 'wood wooden oak pine glass metal steel iron stone marble brick leather velvet rattan';
const SPANISH_MATERIALS = 'madera roble pino cristal vidrio acero hierro piedra marmol ladrillo cuero piel';
const OTHERS = 'modern classic vintage rustic electric kids moderno moderna clasico electrico electrica';

/** Normalized words that describe an item without saying what it is. */
export const DESCRIPTIVE_WORDS = new Set(
  [COLORS, SPANISH_COLORS, SIZES, SPANISH_SIZES, MATERIALS, SPANISH_MATERIALS, OTHERS].join(' ').split(' '),
);

const GENERIC_NOUNS = 'cabinet cupboard unit storage box stand rack rail post station machine set furniture';
const SPANISH_GENERIC_NOUNS = 'mueble muebles maquina juego casa caja centro';

/** Normalized nouns that depend on the word beside them, as in "shoe storage". */
export const GENERIC_WORDS = new Set(`${GENERIC_NOUNS} ${SPANISH_GENERIC_NOUNS}`.split(' '));
