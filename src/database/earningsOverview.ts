import { sql } from 'drizzle-orm';
import type { Earnings } from '../domain/calculateEarnings';
import type { EarningsPeriod } from '../domain/earningsPeriod';
import type { DatabaseHandle } from './Database';
import { getEarnings } from './earnings';
import { listUnpaidBalances, type UnpaidBalance } from './unpaid';

export interface EarningsOverview extends Earnings {
  /** The period of this result, which lags behind the selected one while the next result loads. */
  period: EarningsPeriod;
  /** Of all time. */
  unpaidBalances: UnpaidBalance[];
  hasAnyPrice: boolean;
}

async function checkAnyPriceExists(handle: DatabaseHandle): Promise<boolean> {
  const rows = await handle.values(sql`
    select 1 from price_records where price_minor_units is not null
    union all select 1 from packages
    union all select 1 from lessons where override_price_minor_units is not null
    limit 1
  `);
  return rows.length > 0;
}

export async function getEarningsOverview(
  handle: DatabaseHandle,
  { period, nowMs }: { period: EarningsPeriod; nowMs: number },
): Promise<EarningsOverview> {
  const [earnings, unpaidBalances] = await Promise.all([
    getEarnings(handle, { ...period, nowMs }),
    listUnpaidBalances(handle),
  ]);
  return {
    ...earnings,
    period,
    unpaidBalances,
    hasAnyPrice: earnings.currencies.length > 0 || (await checkAnyPriceExists(handle)),
  };
}
