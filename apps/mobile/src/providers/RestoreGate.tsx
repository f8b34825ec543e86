import { useIsRestoring } from '@tanstack/react-query'
import { useEffect, useState, type ReactNode } from 'react'
import { usePreferences } from '@/store/device/preferences'
import { restoreBrowsing } from '@/store/browse'
import { useAwaitedCode } from '@/store/account/awaited-code'
import { restoreSession } from '@/store/account/session'
import { restoreFirstScreen } from '@/store/animal/storage/restore'

/** Holds the first screen until the device's storage is read, so it opens as it was left. */
export function RestoreGate({ children }: { readonly children: ReactNode }) {
  const restoringCache = useIsRestoring()
  const [restored, setRestored] = useState(false)

  useEffect(() => {
    void Promise.all([
      restoreSession(),
      restoreFirstScreen(),
      usePreferences.persist.rehydrate(),
      useAwaitedCode.persist.rehydrate(),
      restoreBrowsing(),
    ]).then(() => setRestored(true))
  }, [])

  return restored && !restoringCache ? children : null
}
