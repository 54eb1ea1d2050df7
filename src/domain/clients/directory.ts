import type { Row } from '../records/kinds';
import type { Records } from '../records/records';
import { byName, foldText, wordMatcher } from '../search';
import { extractDigits, looksLikePhone, matchesPhoneQuery, parsePhone, type Phone } from './phone';

type Client = Row<'client'>;

const sortedClientsCache = new WeakMap<readonly Client[], readonly Client[]>();

/** Returns all clients, including archived ones, sorted by name. */
export function listClients(records: Records): readonly Client[] {
  const rows = records.all('client');
  const clients = sortedClientsCache.get(rows) ?? [...rows].sort(byName);
  sortedClientsCache.set(rows, clients);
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
    const digits = extractDigits(phone);
    const text = foldText(`${name} ${legalName} ${email} ${category} ${digits}`);
    terms = { text, digits, phone: parsePhone(phone) };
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
  const queryPhone = parsePhone(trimmedQuery);
  const queryDigits = extractDigits(trimmedQuery);
  const hasCallingCode = trimmedQuery.includes('+');
  return clients.filter(client => {
    const { text, digits, phone } = getSearchTerms(client);
    const hasQueryDigits = !hasCallingCode && digits.includes(queryDigits);
    return hasQueryDigits || text.includes(trimmedQuery) || matchesPhoneQuery(phone, queryPhone);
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
export function listCategories(clients: readonly Client[]): string[] {
  const spellings = new Map<string, string>();
  for (const category of new Set(clients.map(client => client.category))) {
    if (category !== '' && !spellings.has(foldText(category))) {
      spellings.set(foldText(category), category);
    }
  }
  return [...spellings.values()].sort((a, b) => byName({ name: a }, { name: b }));
}
