import { lightFormat } from 'date-fns';

/** The local calendar day of an instant, as yyyy-MM-dd. Such days compare as text. */
export function dayOf(instant: number | Date): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}
