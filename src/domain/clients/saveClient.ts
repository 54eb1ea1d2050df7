import { create, update, type ActionContext, type Change } from '../records/change';
import type { Fields } from '../records/kinds';
import { foldText } from '../search';
import { trimTexts } from '../trimTexts';
import { categoriesOf } from './directory';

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
function tidy({ records }: ActionContext, id: string, typed: Partial<Client>): Partial<Client> {
  const fields = trimTexts(typed);
  const { category } = fields;
  if (!category) {
    return fields;
  }
  const others = records.all('client').filter(client => client.id !== id);
  const known = categoriesOf(others).find(each => foldText(each) === foldText(category));
  return { ...fields, category: known ?? category };
}

export function addClient(context: ActionContext, id: string, fields: Partial<Client>): Change[] {
  return [create('client', id, { ...BLANK_CLIENT, ...tidy(context, id, fields) })];
}

export function editClient(context: ActionContext, id: string, changed: Partial<Client>): Change[] {
  return [update('client', id, tidy(context, id, changed))];
}
