// The building blocks of the record schemas. Each message serves forms and the backup check alike.
import * as z from 'zod/mini';

import { type FieldErrors, InputError } from '../inputError';
import { CLOCK_HELP } from '../time/typed';

// A real date from 1970 to 2099, as one pattern: parsing each record is too slow on a phone.
const NOT_A_LEAP_DAY = String.raw`(?!\d\d(?:[02468][1235679]|[13579][01345789])-02-29)`;
const MONTH_AND_DAY = String.raw`(?!02-3|0[469]-31|11-31)(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])`;
const YEAR = String.raw`(?:19[7-9]\d|20\d\d)`;
const DATE = `${NOT_A_LEAP_DAY}${YEAR}-${MONTH_AND_DAY}`;
const CLOCK = String.raw`(?:[01]\d|2[0-3]):[0-5]\d`;

/** One check in one step: these run on every record that is loaded. */
const rule = <T>(holds: (value: unknown) => boolean, message: string): z.ZodMiniCustom<T, T> =>
  z.custom<T>(holds, message);

function matching(pattern: string, message: string): z.ZodMiniCustom<string, string> {
  const whole = new RegExp(`^(?:${pattern})$`);
  return rule((value) => typeof value === 'string' && whole.test(value), message);
}

export const id = matching(String.raw`[\w.:-]{1,64}`, 'Use an id of letters, digits and dashes.');
export const date = matching(DATE, 'Use a real date, written like 2027-01-06.');
export const month = matching(`${YEAR}-(?:0[1-9]|1[0-2])`, 'Use a month, written like 2027-01.');
export const clock = matching(CLOCK, CLOCK_HELP);
export const stamp = matching(
  String.raw`${DATE}T${CLOCK}(?::[0-5]\d(?:\.\d{1,9})?)?(?:Z|[+-]${CLOCK})`,
  'Use a time with its offset, written like 2027-01-06T08:00:00+00:00.',
);
export const periodKey = matching(
  String.raw`${DATE}|${YEAR}-(?:0[1-9]|1[0-2]|W(?:0[1-9]|[1-4]\d|5[0-3]))|once`,
  'Use a period like 2027-01-06, 2027-W01, 2027-01 or once.',
);
export const flag = z.boolean('Use true or false.');

export const whole = (min: number, max: number): z.ZodMiniCustom<number, number> =>
  rule(
    (value) => typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max,
    `Use a whole number from ${min} to ${max}.`,
  );

export const tooLong = (max: number): string =>
  `Keep this to ${`${max}`.replace(/\B(?=\d{3}$)/, ',')} characters or fewer.`;

/** An emoji counts as one character. */
export const fits = (value: string, max: number): boolean =>
  value.length <= max || (value.length <= max * 2 && [...value].length <= max);

export const text = (max: number): z.ZodMiniString<string> =>
  z.string('Use text.').check(z.refine((value) => fits(value, max), tooLong(max)));

export const filledText = (max: number, whenEmpty: string): z.ZodMiniString<string> =>
  text(max).check(z.refine((value) => value.trim() !== '', whenEmpty));

export const oneOf = <const T extends readonly (string | number)[]>(
  values: T,
): z.ZodMiniLiteral<T[number]> => z.literal(values, `Use one of: ${values.join(', ')}.`);

export const listOf = <T extends z.ZodMiniType>(item: T, max: number): z.ZodMiniArray<T> =>
  z.array(item, 'Use a list.').check(z.maxLength(max, `Choose up to ${max}.`));

/** The checked value, or an InputError with the first message for each field. */
export function checked<T>(schema: z.ZodMiniType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const fields: FieldErrors = {};
  for (const issue of result.error.issues) fields[issue.path.join('.')] ??= issue.message;
  throw new InputError(fields);
}
