import { koreaHour } from '@adoption/shared'

/** Reminders and mail wait for the day in Korea. */
export const isDaytime = (at: Date) => koreaHour(at) >= 9 && koreaHour(at) < 20
