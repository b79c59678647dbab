/** The app declining to do something, in words for the user. It is not a fault to report. */
export class Refusal extends Error {
  override readonly name = 'Refusal';

  constructor(
    message: string,
    /** Messages by input path, such as `lines.2.description`. */
    readonly fields: Readonly<Record<string, string>> = {},
  ) {
    super(message);
  }
}

export function refuse(message: string, field?: string): never {
  throw new Refusal(message, field ? { [field]: message } : {});
}

/** Passes a row through, or refuses because it was deleted or never existed. */
export function found<Row>(row: Row | undefined, what: string): Row {
  return row ?? refuse(`This ${what} no longer exists.`);
}

/** The result of a pure rule, or its refusal, for screens that work figures out as one types. */
export function attempt<Result>(rule: () => Result): Result | Refusal {
  try {
    return rule();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
