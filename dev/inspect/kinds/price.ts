import type { OpenedFile } from '@/domain/files';
import { currencyPlaces } from '@/domain/numbers/currency';
import { exact } from '@/domain/numbers/exact';
import { priceJob, type PriceInput } from '@/domain/pricing/priceJob';
import type { Fees, Pricing, Tax } from '@/domain/records/calculationFields';
import { Refusal } from '@/domain/refusal';
import { replayLedger } from '@/domain/stock/replay';
import { readJson } from '../diskFile';
import { toEntries, type LedgerEvent } from '../ledger';

type Shared =
  'kwhPrice' | 'quantity' | 'piecesPerPlate' | 'failurePct' | 'labor' | 'extras' | 'discountPct';

interface JobFile extends Pick<PriceInput, Shared>, Record<keyof Fees, number> {
  currency: string;
  lastPlate: 'partial' | 'full';
  stock: Record<string, LedgerEvent[]>;
  materials: { material: string; qty: number }[];
  machines: (Omit<PriceInput['machines'][number], 'seconds'> & { hours: number })[];
  taxPct: number;
  taxKind: Tax['kind'];
  mode: Pricing['mode'];
  markupPct?: number;
  targetProfit?: number;
  manualPrice?: number;
}

const decimal = (value: number) => exact(value).toDecimal();

function buildInput(job: JobFile): PriceInput {
  const places = currencyPlaces(job.currency);
  const value = { markup: job.markupPct, targetProfit: job.targetProfit, manual: job.manualPrice }[
    job.mode
  ];
  return {
    ...job,
    places,
    fullPlates: job.lastPlate === 'full',
    getStock: name => replayLedger(toEntries(job.stock[name] ?? []), places),
    materials: job.materials.map(({ material, qty }) => ({ itemId: material, qty })),
    machines: job.machines.map(machine => ({
      ...machine,
      seconds: exact(machine.hours).times(3600),
    })),
    fees: {
      marketplacePct: decimal(job.marketplacePct),
      acquiringPct: decimal(job.acquiringPct),
      feePerOrder: decimal(job.feePerOrder),
      feePerPiece: decimal(job.feePerPiece),
    },
    tax: { kind: job.taxKind, pct: decimal(job.taxPct) },
    pricing: { mode: job.mode, value: value == null ? null : decimal(value) },
  };
}

export async function inspect(file: OpenedFile) {
  const { cost, price, problem } = priceJob(buildInput(await readJson(file)));
  if (problem) {
    throw new Refusal(`calculator:problems.${problem}`);
  }
  const { material, electricity, wear, failures, labor, extras, total } = cost;
  return { material, electricity, wear, failures, labor, extras, cost: total, ...price };
}
