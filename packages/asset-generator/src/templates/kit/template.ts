import type { LocalizedText } from '@atrio/catalog';
import type { FurnishingStyle, Point3 } from '@atrio/engine';
import type { Environment, FramingOptions } from '@atrio/scene';

import type { TemplateBuilder } from './templateBuilder';

/** The camera frames the building. `heading` is its view direction in degrees from +x, so 90 shows the south facade. */
export interface Cover extends Partial<FramingOptions>, Partial<Omit<Environment, 'sunDirection'>> {
  /** Replaces the automatic framing. */
  focus?: { target: Point3; distance: number };
  /** In degrees, with `azimuth` clockwise from plan north. */
  sun?: { azimuth: number; altitude: number };
  /** Shows only the floor with this index, without its ceiling. */
  floorIndex?: number;
}

export interface Template {
  /** In kebab case. It names the generated files. */
  id: string;
  name: LocalizedText;
  description: LocalizedText;
  site?: { latitude: number; longitude: number; northAngle?: number };
  furnishingStyle?: FurnishingStyle;
  cover?: Cover;
  buildProject: (builder: TemplateBuilder) => void;
}
