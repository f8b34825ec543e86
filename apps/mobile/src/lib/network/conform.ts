import type { z } from 'zod'

type Schema = z.core.$ZodType

const UNFIT = Symbol('unfit')
const CATCH_ALLS: unknown[] = ['other', 'U', 'internal']

const definitionOf = (schema: Schema) => (schema as z.core.$ZodTypes)._zod.def

/** What a field reads as when it is missing, or holds something that this release does not know. */
function blank(schema: Schema): unknown {
  const def = definitionOf(schema)
  switch (def.type) {
    case 'default':
      return def.defaultValue
    case 'optional':
      return undefined
    case 'nullable':
      return null
    case 'array':
      return []
    case 'object':
    case 'record':
      return fit(schema, {})
    case 'enum': {
      const values = Object.values(def.entries)
      return values.find(value => CATCH_ALLS.includes(value)) ?? values[0]
    }
    case 'string':
      // No date or id can be made up.
      return 'format' in def ? UNFIT : ''
    case 'number':
      return 0
    case 'boolean':
      return false
    default:
      return UNFIT
  }
}

function fitFields(shape: Record<string, Schema>, given: Record<string, unknown>) {
  let fitted = given
  for (const name in shape) {
    const schema = shape[name] as Schema
    let field = fit(schema, given[name])
    if (field === UNFIT) field = blank(schema)
    if (field === UNFIT) return UNFIT
    if (field !== given[name]) fitted = { ...fitted, [name]: field }
  }
  return fitted
}

function fit(schema: Schema, value: unknown): unknown {
  const def = definitionOf(schema)
  if (value === undefined) return UNFIT
  switch (def.type) {
    case 'default':
    case 'optional':
      return fit(def.innerType, value)
    case 'pipe':
      return fit(def.out, value)
    case 'nullable':
      return value === null ? null : fit(def.innerType, value)
    case 'array': {
      if (!Array.isArray(value)) return UNFIT
      const items = value.map(item => fit(def.element, item))
      const isSame = items.every((item, at) => item === value[at])
      return isSame ? value : items.filter(item => item !== UNFIT)
    }
    case 'object':
      if (typeof value !== 'object' || value === null) return UNFIT
      return fitFields(def.shape, value as Record<string, unknown>)
    case 'enum':
      return Object.values<unknown>(def.entries).includes(value) ? value : UNFIT
    case 'string':
    case 'number':
    case 'boolean':
      return typeof value === def.type ? value : UNFIT
    default:
      return value
  }
}

/**
 * Reads what another release wrote, be it a newer server or an older app, as this release's schema.
 * Unknown fields stay, unknown items leave their list, and any other gap gets its blank. A value
 * that needs no mending comes back itself, and one past mending as undefined.
 */
export function conform<Wanted extends z.ZodType>(schema: Wanted, value: unknown) {
  const fitted = fit(schema, value)
  return fitted === UNFIT ? undefined : (fitted as z.output<Wanted>)
}
