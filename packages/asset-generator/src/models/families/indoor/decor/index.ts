import type { ModelSection } from '../../modelSection';
import { aquariums } from './aquariums';
import { armor } from './armor';
import { banners } from './banners';
import { barrels } from './barrels';
import { blinds } from './blinds';
import { christmasTrees } from './christmasTrees';
import { clocks } from './clocks';
import { curtains } from './curtains';
import { cushions } from './cushions';
import { dartboards } from './dartboards';
import { drumKits } from './drumKits';
import { fireplaces } from './fireplaces';
import { floorPlants } from './floorPlants';
import { gameTables } from './gameTables';
import { harps } from './harps';
import { mirrors } from './mirrors';
import { ornaments } from './ornaments';
import { petFurniture } from './petFurniture';
import { pianos } from './pianos';
import { ownPhotos, pictures } from './pictures';
import { rugs } from './rugs';
import { smallPlants } from './smallPlants';
import { stringInstruments } from './stringInstruments';
import { thrones } from './thrones';
import { vases } from './vases';
import { woodStoves } from './woodStoves';

export const decorSections: ModelSection[] = [
  {
    id: 'textiles',
    name: { en: 'Rugs, curtains and cushions', es: 'Alfombras, cortinas y cojines' },
    families: [rugs, curtains, blinds, cushions],
  },
  {
    id: 'wall-decor',
    name: { en: 'Pictures, mirrors and clocks', es: 'Cuadros, espejos y relojes' },
    families: [pictures, ownPhotos, mirrors, clocks],
  },
  {
    id: 'house-plants',
    name: { en: 'Plants and ornaments', es: 'Plantas y adornos' },
    families: [floorPlants, smallPlants, vases, ornaments, christmasTrees],
  },
  {
    id: 'fireplaces',
    name: { en: 'Fireplaces and stoves', es: 'Chimeneas y estufas' },
    families: [fireplaces, woodStoves],
  },
  {
    id: 'music-and-games',
    name: { en: 'Music and games', es: 'Música y juegos' },
    families: [pianos, stringInstruments, harps, drumKits, gameTables, dartboards],
  },
  {
    id: 'castle-decor',
    name: { en: 'Castle and cellar', es: 'Castillo y bodega' },
    families: [thrones, armor, banners, barrels],
  },
  { id: 'pets', name: { en: 'Pets', es: 'Mascotas' }, families: [aquariums, petFurniture] },
];
