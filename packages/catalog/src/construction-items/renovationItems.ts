import type { LocalizedText } from '../localizedText';
import type { QuantityUnit } from '../materials/material';

interface RenovationItem {
  name: LocalizedText;
  unit: QuantityUnit;
  unitPrice: number;
}

function defineItem(en: string, es: string, unit: QuantityUnit, unitPrice: number): RenovationItem {
  return { name: { en, es }, unit, unitPrice };
}

/** Work on an existing home. Each estimate is in USD and includes its labor. */
export const RENOVATION_ITEMS = {
  'wall-demolition': defineItem('Wall demolition', 'Demolición de muro', 'm2', 38),
  'rubble-disposal': defineItem('Rubble disposal', 'Retirada de escombros', 'm3', 85),
  'opening-cutting': defineItem('Cutting an opening', 'Apertura de hueco', 'm2', 210),
  'opening-closing': defineItem('Closing an opening', 'Cegado de hueco', 'm2', 150),
  'door-removal': defineItem('Door removal', 'Desmontaje de puerta', 'unit', 60),
  'window-removal': defineItem('Window removal', 'Desmontaje de ventana', 'unit', 80),
  'opening-relocation': defineItem('Refitting a door or window', 'Recolocación de carpintería', 'unit', 190),
  'fixture-removal': defineItem('Fixture removal', 'Desmontaje de aparato', 'unit', 70),
  'fixture-relocation': defineItem('Moving a fixture', 'Traslado de aparato', 'unit', 280),
  'service-point-removal': defineItem('Capping a point', 'Anulación de punto', 'unit', 30),
  'service-point-relocation': defineItem('Moving a point', 'Traslado de punto', 'unit', 110),
  'kitchen-removal': defineItem('Kitchen removal', 'Desmontaje de cocina', 'm', 90),
  'kitchen-refitting': defineItem('Kitchen refitting', 'Reajuste de cocina', 'unit', 350),
  'stair-demolition': defineItem('Stair demolition', 'Demolición de escalera', 'unit', 750),
  'elevator-removal': defineItem('Elevator removal', 'Desmontaje de ascensor', 'unit', 4000),
  'roof-demolition': defineItem('Roof demolition', 'Demolición de cubierta', 'm2', 40),
  'roofing-removal': defineItem('Roof covering removal', 'Levantado de cubierta', 'm2', 18),
  'paving-demolition': defineItem('Paving demolition', 'Demolición de pavimento', 'm2', 30),
  'flooring-removal': defineItem('Flooring removal', 'Levantado de suelo', 'm2', 20),
  'cladding-removal': defineItem('Tile and cladding removal', 'Picado de revestimiento', 'm2', 22),
  'skirting-removal': defineItem('Skirting removal', 'Retirada de rodapié', 'm', 3),
  'floor-repair': defineItem('Making good the floor', 'Reparación de suelo', 'm2', 90),
  'plaster-repair': defineItem('Making good the plaster', 'Remates de yeso', 'm2', 55),
};

export type RenovationItemId = keyof typeof RENOVATION_ITEMS;

export function isRenovationItemId(id: string): id is RenovationItemId {
  return Object.keys(RENOVATION_ITEMS).includes(id);
}
