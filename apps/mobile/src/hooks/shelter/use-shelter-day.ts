import { koreaDay } from '@adoption/shared'
import { useNow } from '@/store/device/today'

/** Today in Korea, which is the calendar of every date in a record. */
export const useShelterDay = () => useNow(now => koreaDay(new Date(now)))
