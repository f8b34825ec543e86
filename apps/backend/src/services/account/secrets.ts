import { hash, randomBytes } from 'node:crypto'

export const randomSecret = () => randomBytes(32).toString('base64url')

export const digestOf = (text: string) => hash('sha256', text, 'base64url')
