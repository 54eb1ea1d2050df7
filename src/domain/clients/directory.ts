import type { Row } from '../records/kinds';
import type { Records } from '../records/records';
import { byName, foldText, wordMatcher } from '../search';
import { digitsOf, looksLikePhone, phoneHolds, readPhone, type Phone } from './phone';

type Client = Row<'client'>;

const sorted = new WeakMap<readonly Client[], readonly Client[]>();

/** Every client by name, archived ones too. */
export function clientsByName(records: Records): readonly Client[] {
  const all = records.all('client');
  const clients = sorted.get(all) ?? [...all].sort(byName);
  sorted.set(all, clients);
  return clients;
}

const searchTerms = new WeakMap<Client, { text: string; digits: string; phone: Phone }>();

function termsOf(client: Client) {
  let terms = searchTerms.get(client);
  if (!terms) {
    const { name, legalName = '', email, category, phone } = client;
    const digits = digitsOf(phone);
    const text = foldText(`${name} ${legalName} ${email} ${category} ${digits}`);
    terms = { text, digits, phone: readPhone(phone) };
    searchTerms.set(client, terms);
  }
  return terms;
}

/** Finds by name, e-mail and category, and by phone however it is spaced or prefixed. */
export function searchClients(clients: readonly Client[], query: string): readonly Client[] {
  const typed = query.trim();
  if (typed === '' || typed === '+') {
    return clients;
  }
  if (!looksLikePhone(typed)) {
    const matches = wordMatcher(typed);
    return clients.filter(client => matches(termsOf(client).text));
  }
  const wanted = readPhone(typed);
  const wantedDigits = digitsOf(typed);
  return clients.filter(client => {
    const { text, digits, phone } = termsOf(client);
    return (
      text.includes(typed) ||
      (!typed.includes('+') && digits.includes(wantedDigits)) ||
      phoneHolds(phone, wanted)
    );
  });
}

/** The categories in use, each under the spelling that came first. */
export function categoriesOf(clients: readonly Client[]): string[] {
  const spellings = new Map<string, string>();
  for (const category of new Set(clients.map(client => client.category))) {
    if (category !== '' && !spellings.has(foldText(category))) {
      spellings.set(foldText(category), category);
    }
  }
  return [...spellings.values()].sort((a, b) => byName({ name: a }, { name: b }));
}
