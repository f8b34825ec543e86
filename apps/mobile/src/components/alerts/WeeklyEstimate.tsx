import { api, searchKey, type AnimalFilter } from '@adoption/shared'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n'
import { request } from '@/lib/network/api'

/** Past ten a day, alerts are noise. */
const TOO_MANY = 70

function sizeOf(perWeek?: number) {
  if (perWeek === undefined) return 'unknown'
  if (perWeek < 1) return 'rare'
  return perWeek > TOO_MANY ? 'many' : 'some'
}

export function WeeklyEstimate({ search }: { readonly search: AnimalFilter }) {
  const { t } = useTranslation()
  const { data } = useQuery({
    queryKey: ['alerts-a-week', searchKey(search)],
    queryFn: ({ signal }) => request(api.countAnimals, { query: search }, { signal }),
    placeholderData: keepPreviousData,
  })
  const total = Math.round(Number(data?.perWeek.toPrecision(2))).toLocaleString('en')

  return (
    <Text variant="small" color="textSecondary">
      {t(`alerts.estimate.${sizeOf(data?.perWeek)}`, { total })}
    </Text>
  )
}
