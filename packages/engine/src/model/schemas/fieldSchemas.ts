import { z } from 'zod';

import type { Point } from '../../foundation/math/point';
import { MAX_COORDINATE, MAX_HEIGHT, MAX_NAME_LENGTH } from './limits';

// Hermes has no JIT, so zod's generated parsers cost more than they save.
z.config({ jitless: true });

export const idSchema = z.string().min(1);
export const nameSchema = z.string().max(MAX_NAME_LENGTH);
export const coordinateSchema = z.number().min(-MAX_COORDINATE).max(MAX_COORDINATE);
export const heightSchema = z.number().positive().max(MAX_HEIGHT);
export const pointSchema: z.ZodType<Point, Point> = z.tuple([coordinateSchema, coordinateSchema]);
export const polygonSchema = z.array(pointSchema).min(3);
