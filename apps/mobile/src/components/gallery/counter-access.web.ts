import type { ViewProps } from 'react-native'
import type { Paging } from './paging'

/** A browser's screen reader pages with the photos' own buttons, and hears the result here. */
export const counterAccess = (_paging: Paging, _name: string, position: string): ViewProps => ({
  role: 'status',
  'aria-label': position,
})
