import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { askBeforeUnload } from '@/lib/platform/ask-before-unload'
import { confirm } from '@/store/ui/confirmation'

/** Asks before the screen closes on unsent work. Returns how to leave without the question. */
export function useDiscardGuard(unsent: boolean) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const waived = useRef(false)

  useEffect(() => (unsent ? askBeforeUnload() : undefined), [unsent])
  usePreventRemove(unsent, async ({ data }) => {
    const leave =
      waived.current ||
      (await confirm({
        title: t('feed.discard.title'),
        message: t('feed.discard.message'),
        confirmLabel: t('feed.discard.confirm'),
      }))
    if (leave) navigation.dispatch(data.action)
  })

  return (leave: () => void) => {
    waived.current = true
    leave()
  }
}
