/** Markup that `html` inserts without escaping. Never construct one from user input. */
export class Html {
  constructor(readonly markup: string) {}
}

type HtmlValue = Html | string | number | null | readonly HtmlValue[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function serializeValue(value: HtmlValue): string {
  if (value === null) {
    return '';
  }
  if (value instanceof Html) {
    return value.markup;
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  return escapeText(String(value));
}

/**
 * Template tag that escapes strings and numbers for element content and quoted attributes.
 * Nested `Html` values are kept, arrays are concatenated and null is omitted.
 */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  const parts = literals.map((literal, index) => literal + serializeValue(values[index] ?? null));
  return new Html(parts.join(''));
}
