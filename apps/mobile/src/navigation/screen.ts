import type { ComponentType } from 'react'
import { onDemand } from '@/components/ui/on-demand'
import type * as Later from '@/later'

/** Any screen but the first. */
export const screen = <Props extends object>(pick: (later: typeof Later) => ComponentType<Props>) =>
  onDemand(async () => pick(await import('@/later')))
