import {z} from 'zod';
import type {Endpoint} from '../http/endpoint.js';

export const stockSymbolSchema = z.enum(['GLOBAL', 'SP500', 'FTSE100']).meta({id: 'StockSymbol'});

const stockSeriesSchema = z
  .object({
    symbol: stockSymbolSchema,
    sourceName: z.string(),
    dates: z.array(z.iso.date()).describe('Trading days, ascending'),
    adjCloses: z
      .array(z.number())
      .describe('Total return in pounds, one value per entry of `dates`'),
  })
  .meta({id: 'StockSeries'});

export type StockSymbol = z.infer<typeof stockSymbolSchema>;
export type StockSeries = z.infer<typeof stockSeriesSchema>;

export const stockSeriesEndpoints = {
  listStockSeries: {
    operationId: 'listStockSeries',
    summary: 'Lists the daily stock index series. Requires the Pro tier',
    method: 'get',
    path: '/stock-series',
    access: 'authenticated',
    status: 200,
    response: z.array(stockSeriesSchema),
  },
} satisfies Record<string, Endpoint>;
