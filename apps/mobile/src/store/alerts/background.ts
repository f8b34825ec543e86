import { defineBackgroundCheck } from '@/lib/alerts/background-check'
import { usePreferences } from '../device/preferences'
import { restoreSession } from '../account/session'
import { announceNews } from './news'

// The system may start the app for this alone, with no screen mounted and nothing restored.
defineBackgroundCheck(async () => {
  await Promise.all([restoreSession(), usePreferences.persist.rehydrate()])
  await announceNews()
})
