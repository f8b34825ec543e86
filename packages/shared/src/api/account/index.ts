import { servicePages } from './pages'
import { profileApi } from './profile'
import { signInApi } from './sign-in'

export * from './fields'
export * from './pages'
export * from './profile'
export * from './sign-in'

export const accountApi = {
  ...signInApi,
  ...profileApi,
  getTerms: servicePages.terms,
  getPrivacy: servicePages.privacy,
  getHelp: servicePages.help,
}
