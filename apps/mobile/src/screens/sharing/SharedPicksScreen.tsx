import Info from 'lucide-react-native/icons/info'
import { StyleSheet, View } from 'react-native'
import { AnimalGrid } from '@/components/animal/AnimalGrid'
import { Pending } from '@/components/animal/detail/Pending'
import { ChosenCardSize } from '@/components/browse/ChosenCardSize'
import { Redirect } from '@/components/sharing/Redirect'
import { Caveat } from '@/components/ui/Caveat'
import { Screen } from '@/components/ui/Screen'
import { useSharedAnimals } from '@/hooks/sharing/use-shared-animals'
import { useTranslation } from '@/i18n'
import type { ScreenProps } from '@/lib/navigation/routes'
import { showFailure } from '@/store/ui/toast'
import { spacing } from '@/theme'

/** A handful of animals from someone's wishlist, as they are today. */
export function SharedPicksScreen({ route }: ScreenProps<'SharedPicks'>) {
  const { t } = useTranslation()
  const codes = [...new Set([route.params?.a ?? []].flat())].filter(Boolean)
  const { animals, leadsNowhere, query } = useSharedAnimals(codes)
  const title = t('sharing.picks.title')

  if (leadsNowhere) return <Redirect to="NotFound" />
  if (animals.length === 0) return <Pending subject="animal" title={title} query={query} />

  const counts = { found: animals.length, total: codes.length }
  const lack = t(`sharing.picks.${query.data ? 'incomplete' : 'unreachable'}`, counts)
  return (
    <Screen wide title={title}>
      <ChosenCardSize>
        <AnimalGrid
          data={animals}
          onPull={() => query.refetch({ throwOnError: true }).catch(showFailure)}
          ListHeaderComponent={
            <View style={styles.header}>
              {counts.found < counts.total && !query.isPending && (
                <Caveat icon={Info} text={lack} />
              )}
            </View>
          }
        />
      </ChosenCardSize>
    </Screen>
  )
}

const styles = StyleSheet.create({ header: { paddingHorizontal: spacing.sm } })
