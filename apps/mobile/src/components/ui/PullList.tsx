import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import type { Ref } from 'react'
import { ListCell } from './ListCell'
import { usePullControl } from './use-pull-control'

export interface PullListProps<Item> extends Omit<
  FlashListProps<Item>,
  'refreshing' | 'onRefresh'
> {
  readonly ref?: Ref<FlashListRef<Item>>
  /** The spinner turns until this settles. */
  readonly onPull: () => Promise<unknown>
}

const NOT_HELD = { disabled: true }

/** A recycling list that reloads when pulled down. */
export function PullList<Item>({ onPull, ...props }: PullListProps<Item>) {
  const pullControl = usePullControl(onPull)
  return (
    <FlashList
      // Left on, it holds the scroll position and so hides what is new at the top.
      maintainVisibleContentPosition={NOT_HELD}
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      refreshControl={pullControl}
      {...props}
    />
  )
}
