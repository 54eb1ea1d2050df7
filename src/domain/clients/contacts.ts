import { create, type ActionContext, type Change } from '../records/change';
import { name as nameSchema } from '../records/field';
import type { Records } from '../records/records';
import { byName, foldText } from '../search';
import { getPhoneIndexKey, isSamePhone, parsePhone, type Phone } from './phone';
import { BLANK_CLIENT, isEmail } from './saveClient';

/** An entry of the device's address book. */
export interface Contact {
  id: string;
  name: string;
  phones: readonly string[];
  emails: readonly string[];
}

/** A contact with the `name`, `phone` and `email` that its client record would get. */
export interface ImportCandidate extends Contact {
  phone: string;
  email: string;
  isClient: boolean;
}

function normalizeText(text: string): string {
  // Address books wrap numbers in invisible text-direction marks.
  const visibleText = text.replace(/[\u200e\u200f\u202a-\u202e]/g, '');
  const maxLength = nameSchema.maxLength ?? undefined;
  return visibleText.replace(/\s+/g, ' ').trim().slice(0, maxLength);
}

function normalizeContact(contact: Contact): Contact {
  const phones = contact.phones.map(normalizeText).filter(Boolean);
  const emails = contact.emails.map(normalizeText).filter(isEmail);
  const name = [normalizeText(contact.name), ...emails, ...phones].find(Boolean) ?? '';
  return { id: contact.id, name, phones, emails };
}

function countDetails(contact: Contact): number {
  return contact.phones.length + contact.emails.length;
}

function parseIdentifiers(contact: Contact) {
  const phones = contact.phones.map(parsePhone).filter(phone => getPhoneIndexKey(phone) !== null);
  const emails = contact.emails.map(email => email.toLowerCase());
  const hasNameOnly = phones.length === 0 && emails.length === 0;
  return { name: foldText(contact.name), phones, emails, hasNameOnly };
}

/**
 * Two contacts are equal if they share a phone number or an e-mail address. Names are
 * compared only if one of the two has neither, because different people share names.
 */
class ContactSet {
  private readonly phonesByKey = new Map<string | null, Phone[]>();
  private readonly emails = new Set<string>();
  private readonly names = new Set<string>();
  private readonly namesWithoutDetails = new Set<string>();

  add(contact: Contact): void {
    const { name, phones, emails, hasNameOnly } = parseIdentifiers(contact);
    for (const phone of phones) {
      this.phonesByKey.set(getPhoneIndexKey(phone), [...this.listSimilarPhones(phone), phone]);
    }
    emails.forEach(email => this.emails.add(email));
    this.names.add(name);
    if (hasNameOnly) {
      this.namesWithoutDetails.add(name);
    }
  }

  has(contact: Contact): boolean {
    const { name, phones, emails, hasNameOnly } = parseIdentifiers(contact);
    if (hasNameOnly) {
      return this.names.has(name);
    }
    return (
      this.namesWithoutDetails.has(name) ||
      emails.some(email => this.emails.has(email)) ||
      phones.some(phone => this.listSimilarPhones(phone).some(other => isSamePhone(phone, other)))
    );
  }

  private listSimilarPhones(phone: Phone): Phone[] {
    return this.phonesByKey.get(getPhoneIndexKey(phone)) ?? [];
  }
}

/** Includes archived clients, so that an import does not duplicate them. */
function buildClientSet(records: Records): ContactSet {
  const clients = new ContactSet();
  for (const { id, name, phone, email } of records.all('client')) {
    clients.add(normalizeContact({ id, name, phones: [phone], emails: [email] }));
  }
  return clients;
}

/** Returns `contacts` sorted by name, without empty entries and with each person once. */
export function listImportCandidates(
  records: Records,
  contacts: readonly Contact[],
): ImportCandidate[] {
  const clients = buildClientSet(records);
  const listedContacts = new ContactSet();
  const candidates: ImportCandidate[] = [];
  // Of two entries for one person, the one with more details is kept.
  const mostDetailedFirst = contacts
    .map(normalizeContact)
    .sort((a, b) => countDetails(b) - countDetails(a));
  for (const contact of mostDetailedFirst) {
    if (contact.name === '' || listedContacts.has(contact)) {
      continue;
    }
    listedContacts.add(contact);
    candidates.push({
      ...contact,
      phone: contact.phones[0] ?? '',
      email: contact.emails[0] ?? '',
      isClient: clients.has(contact),
    });
  }
  return candidates.sort(byName);
}

/** Creates a client for each of `contacts` that is not one yet. */
export function importContacts(context: ActionContext, contacts: readonly Contact[]): Change[] {
  return listImportCandidates(context.records, contacts)
    .filter(candidate => !candidate.isClient)
    .map(({ name, phone, email }) =>
      create('client', context.newId(), { ...BLANK_CLIENT, name, phone, email }),
    );
}
