import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useRef } from 'react'
import { useTranslation } from '@/i18n'
import { askBeforeUnload } from '@/lib/platform/ask-before-unload'
import { confirm, useConfirmation } from '@/store/ui/confirmation'

export interface Leaving {
  /** How far the work has got, which decides what the question can promise. */
  stage: 'unsent' | 'sent' | 'sentEdit'
  onDiscard: () => void
}

/** Asks before the screen closes on unsaved work. Returns how to leave without the question. */
export function useDiscardGuard(
  unsaved: boolean,
  { stage = 'unsent', onDiscard }: Partial<Leaving> = {}
) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const waived = useRef(false)
  const asking = useRef(false)

  useEffect(() => (unsaved ? askBeforeUnload() : undefined), [unsaved])

  // Work that gets beyond recall while the question is open makes its promise untrue.
  const isFinal = stage === 'sentEdit'
  useEffect(
    () => () => {
      if (asking.current) useConfirmation.getState().pending?.answer(false)
    },
    [unsaved, isFinal]
  )

  usePreventRemove(unsaved, async ({ data }) => {
    if (!waived.current) {
      asking.current = true
      const confirmed = await confirm(t(`feed.discard.${stage}`, { returnObjects: true }))
      asking.current = false
      if (!confirmed) return
      onDiscard?.()
    }
    navigation.dispatch(data.action)
  })

  return (leave: () => void) => {
    waived.current = true
    leave()
  }
}
