import { AppState } from 'react-native'

/** Calls the listener each time that the user returns to the app. Returns how to stop. */
export function onForeground(listener: () => void) {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') listener()
  })
  return () => subscription.remove()
}
