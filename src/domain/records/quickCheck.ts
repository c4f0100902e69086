// Nearly every stored record is sound, and zod takes many times longer to say so than its rules do.
// This runs a schema's own rules directly. It only ever says yes: zod decides on everything else.
import type * as z from 'zod/mini';

type Test = (value: unknown) => boolean;

/** Whether the field's schema would give the value back as it is. */
function testFor(field: z.ZodMiniType): Test {
  const { type, checks } = field.def;
  if (type === 'optional' && !checks?.length) {
    return testFor((field as z.ZodMiniOptional<z.ZodMiniType>).def.innerType);
  }
  if (type === 'custom' && !checks?.length) {
    const { fn: holds } = (field as z.ZodMiniCustom).def;
    let lastSound: unknown;
    // Neighbouring records often share a date or a type.
    return (value) => {
      if (value !== lastSound && holds(value) !== true) return false;
      lastSound = value;
      return true;
    };
  }
  const sound = new Set<unknown>();
  return (value) => {
    if (sound.has(value)) return true;
    if (typeof value === 'object' || field.safeParse(value).data !== value) return false;
    sound.add(value);
    return true;
  };
}

const isOptional = (field: z.ZodMiniType): boolean => field.def.type === 'optional';

/**
 * Gives a test for values fresh from JSON. True means that parsing would change nothing.
 * The test remembers values, so it should be dropped after one batch.
 */
export function quickCheckFor<T>(schema: z.ZodMiniType<T>): (value: unknown) => value is T {
  const { shape } = schema as unknown as z.ZodMiniObject<Record<string, z.ZodMiniType>>;
  const fields = Object.entries(shape);
  const rules = new Map(
    fields.map(([name, field]) => [name, { holds: testFor(field), isNeeded: !isOptional(field) }]),
  );
  const neededCount = fields.filter(([, field]) => !isOptional(field)).length;
  const hasRuleAcrossFields = Boolean(schema.def.checks?.length);

  return (value): value is T => {
    if (hasRuleAcrossFields || typeof value !== 'object' || value === null) return false;
    let neededFound = 0;
    for (const name in value) {
      const rule = rules.get(name);
      if (!rule?.holds((value as Record<string, unknown>)[name])) return false;
      if (rule.isNeeded) neededFound += 1;
    }
    return neededFound === neededCount;
  };
}
