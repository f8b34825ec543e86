import { isDeepStrictEqual } from 'node:util'

const UPPER_BOUNDS = ['maximum', 'maxLength', 'maxItems']
const LOWER_BOUNDS = ['minimum', 'exclusiveMinimum', 'minLength', 'minItems']

const choicesOf = schema => schema.enum ?? ('const' in schema ? [schema.const] : undefined)

/** The ways in which one JSON schema of an input refuses, or reads otherwise, what an earlier one took. */
export function narrowings(was, is, path) {
  if (!is) return [`${path} is gone`]
  if (was.anyOf) return was.anyOf.flatMap(option => narrowings(option, is, path))
  if (is.anyOf) {
    const tries = is.anyOf.map(option => narrowings(was, { default: is.default, ...option }, path))
    return tries.some(found => found.length === 0) ? [] : tries.flat()
  }

  const broken = [
    ...['type', 'format', 'pattern'].filter(key => key in is && is[key] !== was[key]),
    ...UPPER_BOUNDS.filter(key => is[key] < (was[key] ?? Infinity)),
    ...LOWER_BOUNDS.filter(key => is[key] > (was[key] ?? -Infinity)),
    ...(is.required ?? []).filter(name => !was.required?.includes(name)),
  ]
  if ('default' in was && !isDeepStrictEqual(is.default, was.default)) broken.push('default')
  if (choicesOf(is) && !choicesOf(was)?.every(value => choicesOf(is).includes(value))) {
    broken.push('choices')
  }
  return [
    ...broken.map(what => `${path}: ${what}`),
    ...(was.items ? narrowings(was.items, is.items, `${path}[]`) : []),
    ...Object.entries(was.properties ?? {}).flatMap(([name, field]) =>
      narrowings(field, is.properties?.[name], `${path}.${name}`)
    ),
  ]
}
