import { z } from 'zod';

const MIN_EXCHANGE_RATE = 0.01;
const MAX_EXCHANGE_RATE = 10_000_000;

/** Units of a currency for one US dollar. */
export const exchangeRateSchema = z.number().min(MIN_EXCHANGE_RATE).max(MAX_EXCHANGE_RATE);
