/**
 * The ordinary items for common names, so that size alone never turns a bed into a race car bed. The names are those
 * of Sweet Home 3D's default catalog, and of its libraries in English, Spanish and French, without accents.
 */
export const PREFERRED_ITEMS: [names: string[], catalogIds: string[]][] = [
  [
    ['bed', 'cama', 'lit'],
    ['bed-double', 'bed-single'],
  ],
  [['bedside table', 'night stand', 'chevet'], ['nightstand']],
  [
    ['chest', 'drawers', 'commode'],
    ['dresser', 'dresser-wide', 'dresser-tall'],
  ],
  [['wardrobe', 'closet', 'armario', 'armoire'], ['wardrobe']],
  [['sliding doors'], ['wardrobe-sliding']],
  [
    ['bookcase', 'bibliotheque'],
    ['bookcase-tall', 'bookcase-low'],
  ],
  [
    ['shelf', 'shelves', 'etagere'],
    ['bookcase-tall', 'bookcase-low', 'wall-shelf-brackets'],
  ],
  [
    ['sofa', 'couch', 'canape'],
    ['sofa-three-seat', 'sofa-loveseat'],
  ],
  [['armchair', 'fauteuil'], ['armchair']],
  [['chair', 'silla', 'chaise'], ['chair-ladder-back']],
  [
    ['stool', 'tabouret'],
    ['stool', 'bar-stool'],
  ],
  [
    ['table', 'mesa'],
    ['dining-table', 'coffee-table'],
  ],
  [['round table'], ['dining-table-round', 'coffee-table-round']],
  [['desk', 'bureau'], ['desk']],
  [
    ['cabinet', 'cupboard', 'mueble', 'meuble'],
    ['sideboard', 'wardrobe', 'kitchen-wall'],
  ],
  [['glass door cabinet'], ['display-cabinet', 'kitchen-wall-glass']],
  [['micro wave'], ['microwave']],
  [['tv unit'], ['tv-stand']],
  [
    ['frame', 'painting', 'cadre'],
    ['picture-landscape', 'picture-botanical'],
  ],
  [['carpet', 'rug', 'alfombra', 'tapis'], ['rug-berber']],
  [['mirror', 'espejo', 'miroir'], ['mirror-rectangular']],
  [
    ['plant', 'planta', 'plante'],
    ['plant-fiddle-leaf', 'plant-monstera', 'plant-succulent'],
  ],
  [
    ['kitchen cabinet', 'lower cabinet'],
    ['kitchen-base', 'kitchen-base-double'],
  ],
  [['upper cabinet'], ['kitchen-wall']],
  [
    ['cooker', 'cuisiniere'],
    ['range-gas', 'range-electric'],
  ],
  [
    ['fridge', 'frigo', 'refrigerateur'],
    ['fridge', 'fridge-side-by-side'],
  ],
  [
    ['sink', 'evier'],
    ['kitchen-sink', 'kitchen-sink-drainer'],
  ],
  [
    ['washbasin', 'lavabo'],
    ['washbasin-pedestal', 'washbasin-wall', 'vanity', 'vanity-double'],
  ],
  [['shower', 'douche'], ['shower-square']],
  [['bath', 'baignoire'], ['bathtub']],
  [
    ['radiator', 'radiateur'],
    ['radiator', 'radiator-vertical'],
  ],
  [
    ['lamp', 'light', 'lampara', 'lampe'],
    ['table-lamp', 'floor-lamp', 'ceiling-light'],
  ],
  [['work lamp'], ['desk-lamp']],
  [['floor uplight'], ['floor-lamp-uplighter']],
  [['wall uplight'], ['wall-lamp']],
  [['railing', 'barandilla', 'rambarde'], ['railing-iron']],
  [['staircase', 'stairs', 'steps', 'escalera', 'escalier'], ['steps-garden']],
  [['pole', 'post', 'column', 'poteau'], ['pillar-steel']],
];

/** Words that say too little by themselves to choose an item. */
export const GENERIC_TERMS = new Set([
  '',
  'base',
  'box',
  'caja',
  'corner',
  'cylinder',
  'door',
  'panel',
  'puerta',
  'set',
  'top',
  'unit',
  'wall',
]);

/** Invisible light sources and ducts, which no catalog item can replace. */
export const UNMATCHED_PATTERN = /light source|\b(pipe|tube|vent)\b/;
