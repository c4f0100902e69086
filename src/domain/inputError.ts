/** Messages by field name. Nested fields are dotted: `times.1`. */
export type FieldErrors = Record<string, string>;

/** Input that the user can correct. Its messages are shown as they are. */
export class InputError extends Error {
  constructor(readonly fields: FieldErrors) {
    super(Object.values(fields).join(' '));
  }
}
