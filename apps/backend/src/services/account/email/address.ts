import { domainToASCII, domainToUnicode } from 'node:url'
import { emailSchema } from '@adoption/shared'
import { ApiError } from '../../../lib/api-error'

const DOMAIN = /[^@]+$/

/** The one spelling under which an address is stored, counted and mailed. */
export function asciiAddress(typed: string) {
  const address = emailSchema.safeParse(typed.replace(DOMAIN, domainToASCII)).data
  if (!address) throw new ApiError('invalid_request', 'email: Its domain is not a valid name')
  return address
}

export const readableAddress = (address: string) => address.replace(DOMAIN, domainToUnicode)
