import { Pending } from '@/components/animal/detail/Pending'
import { Redirect } from '@/components/sharing/Redirect'
import { usePosterUntil } from '@/hooks/sharing/use-poster-until'
import { useSharedAnimals } from '@/hooks/sharing/use-shared-animals'
import { useTranslation } from '@/i18n'
import type { ScreenProps } from '@/lib/navigation/routes'

/** Finds the animal of a short link, and gives way to its Detail. */
export function SharedAnimalScreen({ route }: ScreenProps<'SharedAnimal'>) {
  const { t } = useTranslation()
  const { animals, leadsNowhere, query } = useSharedAnimals([route.params.code])
  const [animal] = animals
  usePosterUntil(!animal && !query.isPending)

  if (animal) return <Redirect to="AnimalDetail" params={{ noticeNo: animal.noticeNo }} />
  if (leadsNowhere) return <Redirect to="NotFound" />
  return <Pending subject="animal" title={t('detail.title')} query={query} />
}
