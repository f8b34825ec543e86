import { profileApi } from './profile'
import { signInApi } from './sign-in'

export * from './fields'
export * from './profile'
export * from './sign-in'

export const accountApi = { ...signInApi, ...profileApi }
