import { MAX_SHARED_ANIMALS, type Animal } from '@adoption/shared'
import { animalTitle } from '@adoption/shared/i18n'
import { useAbout } from '@/hooks/network/use-about'
import { useTranslation } from '@/i18n'
import { serverUrl } from '@/lib/network/server-url'
import { animalPath, picksPath } from '@/lib/sharing/paths'
import { shareLink } from '@/lib/sharing/share-link'
import { useToday } from '@/store/device/today'
import { showToast } from '@/store/ui/toast'

/** Shares a path of the server. A browser allows that only straight from a tap. */
export function useShare() {
  const { t } = useTranslation()
  const origin = useAbout()?.publicUrl ?? serverUrl
  return async function share(title: string, path: string) {
    const outcome = await shareLink(title, origin + path).catch(() => 'failed' as const)
    if (outcome !== 'shared') showToast(t(`sharing.${outcome}`))
    return outcome
  }
}

/** Shares one animal or a handful. The link names them, and holds nothing else. */
export function useShareAnimals() {
  const { t, language } = useTranslation()
  const today = useToday()
  const share = useShare()

  return function shareAnimals(animals: Animal[]) {
    const [first] = animals
    const total = animals.length
    if (total > MAX_SHARED_ANIMALS) {
      showToast(t('sharing.picks.tooMany', { most: MAX_SHARED_ANIMALS }))
    } else if (total > 1) {
      void share(t('sharing.picks.message', { total }), picksPath(animals))
    } else if (first) {
      void share(
        `${animalTitle(first, t, language, today)} · ${first.shelter.name}`,
        animalPath(first)
      )
    }
  }
}
