/**
 * A rule said no, for a reason the user can act on. `textKey` names the
 * translated message, such as "stock:errors.containsItself".
 */
export class Refusal extends Error {
  constructor(
    readonly textKey: `${string}:${string}`,
    readonly values: Record<string, string | number> = {},
  ) {
    super(textKey);
  }
}
