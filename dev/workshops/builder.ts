import type { AnyRow, Fields, Kind, Row } from '@/domain/records/kinds';
import { RecordSet } from '@/domain/records/records';
import { nextStamp } from '@/domain/records/stamp';
import { seededRandom, type Random } from './random';

export const DAY = 86_400_000;

/** Collects made-up records, with ids and stamps as long as real ones. */
export class WorkshopBuilder {
  readonly records = new RecordSet();
  readonly rows: { kind: Kind; row: AnyRow }[] = [];
  readonly random: Random;

  constructor(
    seed: number,
    readonly start: number,
    readonly now: number,
  ) {
    this.random = seededRandom(seed);
  }

  add<K extends Kind>(kind: K, fields: Fields<K>, at = this.start, id = this.nextId()): Row<K> {
    const row = { id, created: nextStamp(null, at, 'madeupdata'), ...fields };
    this.rows.push({ kind, row });
    this.records.set(kind, id, row);
    return row;
  }

  private nextId(): string {
    return `madeup${this.rows.length.toString(36).padStart(11, '0')}`;
  }
}

/** The list's entry for `index`, numbered once the list has run out. */
export function nth<Item>(items: readonly Item[], index: number): [item: Item, suffix: string] {
  const round = Math.floor(index / items.length);
  return [items[index % items.length] as Item, round > 0 ? ` ${round + 1}` : ''];
}
