import { z } from 'zod';

export const EXCHANGE_RATE_RANGE = { min: 0.01, max: 10_000_000 };

/** Units of a currency for one US dollar. */
export const exchangeRateSchema = z.number().min(EXCHANGE_RATE_RANGE.min).max(EXCHANGE_RATE_RANGE.max);
