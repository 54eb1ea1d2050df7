export interface LabelTarget {
  kind: 'item' | 'order';
  id: string;
}

/** The text in a printed QR label. Labels outlive releases, so this format must stay readable. */
export function formatLabelCode({ kind, id }: LabelTarget): string {
  return `layerworth://label/${kind}/${id}`;
}
