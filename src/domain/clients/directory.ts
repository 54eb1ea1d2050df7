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

/** A client, or a contact that may become one. */
type Searchable = Pick<Client, 'name' | 'phone' | 'email'> & Partial<Client>;

interface SearchTerms {
  text: string;
  digits: string;
  phone: Phone;
}

const searchTermsCache = new WeakMap<Searchable, SearchTerms>();

function getSearchTerms(client: Searchable): SearchTerms {
  let terms = searchTermsCache.get(client);
  if (!terms) {
    const { name, legalName = '', email, category = '', phone } = client;
    const digits = digitsOf(phone);
    const text = foldText(`${name} ${legalName} ${email} ${category} ${digits}`);
    terms = { text, digits, phone: readPhone(phone) };
    searchTermsCache.set(client, terms);
  }
  return terms;
}

/** Matches `query` against name, e-mail and category, and phone in any spacing or prefix. */
export function searchClients<Item extends Searchable>(
  clients: readonly Item[],
  query: string,
): readonly Item[] {
  const trimmedQuery = query.trim();
  if (trimmedQuery === '' || trimmedQuery === '+') {
    return clients;
  }
  if (!looksLikePhone(trimmedQuery)) {
    const hasQueryWords = wordMatcher(trimmedQuery);
    return clients.filter(client => hasQueryWords(getSearchTerms(client).text));
  }
  const queryPhone = readPhone(trimmedQuery);
  const queryDigits = digitsOf(trimmedQuery);
  const hasCallingCode = trimmedQuery.includes('+');
  return clients.filter(client => {
    const { text, digits, phone } = getSearchTerms(client);
    const hasQueryDigits = !hasCallingCode && digits.includes(queryDigits);
    return hasQueryDigits || text.includes(trimmedQuery) || phoneHolds(phone, queryPhone);
  });
}

export interface ClientFilter {
  query: string;
  /** Null matches every category. */
  category: string | null;
  archived: boolean;
}

export function filterClients(clients: readonly Client[], filter: ClientFilter): readonly Client[] {
  const category = filter.category === null ? null : foldText(filter.category);
  const candidates = clients
    .filter(client => client.archived === filter.archived)
    .filter(client => category === null || foldText(client.category) === category);
  return searchClients(candidates, filter.query);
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
