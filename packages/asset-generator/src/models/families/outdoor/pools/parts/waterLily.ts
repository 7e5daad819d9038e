import {
  addLoft,
  addPrism,
  createArc,
  createFinish,
  liftOutline,
  repeatRadially,
  withTransform,
  type Model,
  type Vec2,
} from '../../../../kit';
import { createStar } from '../../../construction/shapes';
import { WATER_LEVEL } from './basin';

export function addWaterLily(model: Model, [x, y]: Vec2): void {
  withTransform(model, { position: [x, y, WATER_LEVEL] }, () => {
    repeatRadially(model, 3, () => {
      const pad: Vec2[] = [
        [0, 0],
        ...createArc({ radius: model.random(0.12, 0.18), startAngle: 20, endAngle: 340 }),
      ];
      addPrism(model, {
        outline: pad,
        height: 0.025,
        position: [0.2, 0, 0],
        material: createFinish('#5C9C46'),
      });
    });
    addLoft(model, {
      sections: [0.03, 0.11].map((radius, index) =>
        liftOutline(createStar({ radius, innerRadius: radius / 2, pointCount: 7 }), index * 0.09),
      ),
      material: createFinish('#F4B6CE'),
    });
  });
}
