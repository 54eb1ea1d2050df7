import type { Exact } from '@/domain/numbers/exact';
import { RULES } from '@/domain/numbers/rules';
import type { Gap } from '@/domain/pricing/gaps';
import {
  calculatePercentFee,
  calculateFixedFees,
  type Price,
  type SaleTerms,
} from '@/domain/pricing/price';
import { COST_LINES, filterLineGaps, type CostLine, type Quote } from '@/domain/pricing/quote';
import { i18next } from '@/i18n';
import type { Format } from '@/i18n/format';
import type { Palette, Tone } from '@/theme';
import { PERCENT_FEES } from '../feeText';
import { describeCostLine, type WorkingRow } from './costWorking';

export interface BreakdownLine {
  name: CostLine | 'fees' | 'tax' | 'profit';
  /** Null if unknown. */
  amount: Exact | null;
  workingRows: WorkingRow[];
  /** The gaps whose parts `amount` excludes. */
  gaps: Gap[];
}

const LINE_TONES: Record<Exclude<BreakdownLine['name'], 'tax'>, Tone> = {
  material: 'info',
  electricity: 'accent',
  wear: 'violet',
  failures: 'danger',
  labor: 'teal',
  extras: 'warning',
  fees: 'quiet',
  profit: 'good',
};

const t = i18next.getFixedT(null, 'calculator');

export function getLineColor(name: BreakdownLine['name'], palette: Palette): string {
  // The other eight lines use all eight tones.
  return name === 'tax' ? palette.text : palette.tones[LINE_TONES[name]].ink;
}

/** Returns the cost lines that the job uses. Their amounts sum to its cost. */
export function buildCostLines(quote: Quote, format: Format): BreakdownLine[] {
  const lines = COST_LINES.map(name => ({
    name,
    amount: quote.cost[name],
    workingRows: describeCostLine(name, quote, format),
    gaps: filterLineGaps(quote.gaps, name),
  }));
  return lines.filter(line => line.workingRows.length > 0 || line.gaps.length > 0);
}

function describeSaleFees(price: Price, terms: SaleTerms, format: Format): WorkingRow[] {
  const percentRows = PERCENT_FEES.map(name => ({
    title: t(`fees.${name}`),
    formula: t('working.percentFee', {
      percent: format.percent(terms.fees[name], RULES.share.places),
      amount: format.money(price.total),
    }),
    amount: calculatePercentFee(price.total, terms.fees[name], terms.places),
  }));
  const fixedRow = {
    title: t('working.fixedFeesTitle'),
    formula: t('working.fixedFees', {
      perOrder: format.rate(terms.fees.feePerOrder),
      perPiece: format.rate(terms.fees.feePerPiece),
      multiplier: t('working.count.piece', { count: terms.quantity }),
    }),
    amount: calculateFixedFees(terms),
  };
  return [...percentRows, fixedRow].filter(row => row.amount.isPositive());
}

/** Returns the fees, the tax and the profit. With the cost, they sum to `price.total`. */
export function buildSaleLines(price: Price, quote: Quote, format: Format): BreakdownLine[] {
  const { input, cost } = quote;
  const lines: BreakdownLine[] = [];
  const deductions = [cost.total];
  if (price.fees.isPositive()) {
    const workingRows = describeSaleFees(price, input, format);
    lines.push({ name: 'fees', amount: price.fees, workingRows, gaps: [] });
    deductions.push(price.fees);
  }
  if (price.tax.isPositive()) {
    const formula = t(`working.tax.${input.tax.kind}`, {
      percent: format.percent(input.tax.pct, RULES.share.places),
      amount: format.money(price.subtotal),
    });
    const workingRows = [{ formula, amount: price.tax }];
    lines.push({ name: 'tax', amount: price.tax, workingRows, gaps: [] });
    deductions.push(price.tax);
  }
  const formula = [price.total, ...deductions].map(amount => format.money(amount)).join(' − ');
  const workingRows = [{ title: t('working.profitTitle'), formula, amount: price.profit }];
  return [...lines, { name: 'profit', amount: price.profit, workingRows, gaps: [] }];
}
