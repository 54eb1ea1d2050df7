import { create, update, type ActionContext, type Change } from '../records/change';
import type { Fields } from '../records/kinds';
import { foldText } from '../search';
import { trimTexts } from '../trimTexts';
import { listCategories } from './directory';

type Client = Fields<'client'>;

export const BLANK_CLIENT: Client = {
  name: '',
  phone: '',
  email: '',
  category: '',
  archived: false,
  discountPct: null,
  legalName: '',
  taxId: '',
  address: '',
  bank: '',
};

export function isEmail(text: string): boolean {
  return /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(text);
}

/** "retail" joins the other clients' "Retail" rather than starting a category. */
function normalizeFields(
  { records }: ActionContext,
  id: string,
  input: Partial<Client>,
): Partial<Client> {
  const fields = trimTexts(input);
  const { category } = fields;
  if (!category) {
    return fields;
  }
  const otherClients = records.all('client').filter(client => client.id !== id);
  const existingCategory = listCategories(otherClients).find(
    name => foldText(name) === foldText(category),
  );
  return { ...fields, category: existingCategory ?? category };
}

export function addClient(context: ActionContext, id: string, fields: Partial<Client>): Change[] {
  return [create('client', id, { ...BLANK_CLIENT, ...normalizeFields(context, id, fields) })];
}

export function editClient(
  context: ActionContext,
  id: string,
  changedFields: Partial<Client>,
): Change[] {
  return [update('client', id, normalizeFields(context, id, changedFields))];
}
