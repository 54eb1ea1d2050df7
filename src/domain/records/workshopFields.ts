import { z } from 'zod';
import { RULES } from '../numbers/rules';
import { feesSchema, taxSchema, TECHS } from './calculationFields';
import { decimal, id, keyed, money, name, note, plain } from './field';

export const MACHINE_TYPES = ['printer', 'dryer', 'uvStation', 'lamp', 'ultrasonicBath'] as const;
export type MachineType = (typeof MACHINE_TYPES)[number];

export const MAX_LOGO_BYTES = 150_000;

const typedMoney = decimal(RULES.money);

export const BILLING_FIELDS = ['legalName', 'taxId', 'address', 'bank'] as const;
export type BillingDetails = Partial<Record<(typeof BILLING_FIELDS)[number], string>>;

const billingFields = {
  legalName: money(name),
  taxId: money(name),
  address: money(note),
  bank: money(note),
};

export const settingsFields = {
  name: plain(name),
  currency: plain(z.string().regex(/^[A-Z]{3}$/)),
  kwhPrice: money(typedMoney.nullable()),
  /** Per hour, keyed by labor kind. */
  laborRate: keyed(money(typedMoney)),
  tax: money(taxSchema),
  markupPct: money(decimal(RULES.markup)),
  failurePct: money(decimal(RULES.failureShare)),
  footer: money(note),
  ...billingFields,
};

export const logoFields = {
  dataUri: plain(
    z
      .string()
      .max(Math.ceil(MAX_LOGO_BYTES / 3) * 4 + 30)
      .regex(/^data:image\/(png|jpeg|webp);base64,[A-Za-z0-9+/=]+$/)
      .nullable(),
  ),
};

export const channelFields = {
  name: money(name),
  fees: money(feesSchema),
};

export const machineFields = {
  type: plain(z.enum(MACHINE_TYPES)),
  /** Null for all but printers. */
  tech: plain(z.enum(TECHS).nullable()),
  name: plain(name),
  brand: plain(name),
  model: plain(name),
  watts: plain(decimal(RULES.watts)),
  wattsEstimated: plain(z.boolean()),
  lifetimeHours: plain(decimal(RULES.lifetimeHours)),
  archived: plain(z.boolean()),
  purchaseCost: money(typedMoney.nullable()),
  upkeepPerHour: money(typedMoney.nullable()),
};

export const clientFields = {
  name: plain(name),
  phone: plain(name),
  email: plain(name),
  category: plain(name),
  archived: plain(z.boolean()),
  discountPct: money(decimal(RULES.share).nullable()),
  ...billingFields,
};

/** Which printer or material the user chose for a name in a slicer file. */
export const matchFields = {
  targetId: plain(id),
};
