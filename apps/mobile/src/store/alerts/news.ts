import { api, type Notification } from '@adoption/shared'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { i18n } from '@/i18n'
import { request } from '@/lib/network/api'
import { pushChannel } from '@/lib/alerts/channel'
import type { Push } from '@/lib/alerts/types'
import { useSession } from '../account/session'

const announcedKey = (memberId: string) => `alerts-announced:${memberId}`

function pushOf({ id, noticeNo, title, body }: Notification, count: number): Push {
  if (count === 1) return { title, body, target: { id, noticeNo } }
  return {
    title: i18n.t('alerts.several.title', { total: count }),
    body: i18n.t('alerts.several.body', { title, others: count - 1 }),
    target: null,
  }
}

async function announce() {
  const { member, token } = useSession.getState()
  if (!member) return
  const after = (await AsyncStorage.getItem(announcedKey(member.id))) ?? undefined
  const { count, latest } = await request(api.getNews, { query: { after } }, { token })
  if (!latest || useSession.getState().member?.id !== member.id) return
  await pushChannel.emit(pushOf(latest, count))
  await AsyncStorage.setItem(announcedKey(member.id), latest.id)
}

let running: Promise<unknown> = Promise.resolve()
let waiting: Promise<void> | undefined

/**
 * Shows, as one push, the unread notifications that this device has not shown yet. Every channel
 * only prompts this, and it runs one at a time, so nothing shows twice.
 */
export function announceNews() {
  if (!waiting) {
    waiting = running.then(() => {
      waiting = undefined
      return announce()
    })
    running = waiting.catch(() => {})
  }
  return waiting
}

export const forgetAnnounced = (memberId: string) => AsyncStorage.removeItem(announcedKey(memberId))
