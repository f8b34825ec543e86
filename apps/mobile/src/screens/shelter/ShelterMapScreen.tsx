import { Pending } from '@/components/animal/detail/Pending'
import { ShelterMap } from '@/components/shelter/map/ShelterMap'
import { useAnimal } from '@/hooks/animal/use-animal'
import { useShelter } from '@/hooks/shelter/use-shelter'
import { useTranslation } from '@/i18n'
import type { ScreenProps } from '@/lib/navigation/routes'

/** Where an animal is, by the address on its own record. */
export function ShelterMapScreen({ route }: ScreenProps<'ShelterMap'>) {
  const { t } = useTranslation()
  const { animal, query } = useAnimal(route.params.noticeNo)
  if (!animal) return <Pending subject="animal" title={t('shelter.map.title')} query={query} />
  return <ShelterMap shelter={animal.shelter} />
}

/** The same map, from a shelter's page. */
export function PlaceMapScreen({ route }: ScreenProps<'PlaceMap'>) {
  const { t } = useTranslation()
  const { shelter, query } = useShelter(route.params.shelterId)
  if (!shelter) return <Pending subject="shelter" title={t('shelter.map.title')} query={query} />
  return <ShelterMap shelter={shelter} />
}
