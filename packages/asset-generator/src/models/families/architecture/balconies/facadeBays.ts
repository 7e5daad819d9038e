import { addPrism, createSymmetricOutline, TRAITS, type Model, type ModelFamily } from '../../../kit';
import {
  addFacade,
  BAY_WIDTH,
  FACADE_STYLES,
  STORY_HEIGHT,
  type FacadeStyle,
} from '../../construction/facades';

const STORY_COUNT = 3;

/** The wall face is at the center of the footprint and its ends are mitered, so bays along an outline close its corners. */
function addFacadeBay(model: Model, style: FacadeStyle): void {
  const thickness = style.projection;
  const outline = createSymmetricOutline([
    [BAY_WIDTH / 2, 0],
    [BAY_WIDTH / 2 - thickness, thickness],
  ]);
  addPrism(model, { outline, height: STORY_COUNT * STORY_HEIGHT, material: style.wall });
  addFacade(model, { style, width: BAY_WIDTH, storyCount: STORY_COUNT });
}

export const facadeBays: ModelFamily = {
  kind: 'facade-bay',
  category: 'architecture',
  traits: TRAITS.architecture,
  name: { en: 'Facade bays', es: 'Tramos de fachada' },
  keywords: ['frontage', 'building', 'edificio'],
  variants: [
    {
      id: 'facade-classical',
      name: { en: 'Facade bay with balconies', es: 'Tramo de fachada con balcones' },
      price: 14000,
      build: (model) => addFacadeBay(model, FACADE_STYLES.classical),
    },
    {
      id: 'facade-brick',
      name: { en: 'Brick facade bay', es: 'Tramo de fachada de ladrillo' },
      price: 6500,
      build: (model) => addFacadeBay(model, FACADE_STYLES.brick),
    },
    {
      id: 'facade-glazed',
      name: { en: 'Glazed facade bay', es: 'Tramo de fachada acristalada' },
      price: 16000,
      build: (model) => addFacadeBay(model, FACADE_STYLES.glazed),
    },
  ],
};
