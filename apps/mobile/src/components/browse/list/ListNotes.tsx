import Hourglass from 'lucide-react-native/icons/hourglass'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { StyleSheet, View } from 'react-native'
import { StaleNotice } from '@/components/animal/StaleNotice'
import { Caveat } from '@/components/ui/Caveat'
import { useTranslation } from '@/i18n'
import { useFreshness } from '@/store/animal/freshness'
import type { ListState } from '@/store/animal/list'
import { spacing } from '@/theme'

/** Says why the cards below may not be the whole truth. */
export function ListNotes({ state }: { readonly state: ListState }) {
  const { t } = useTranslation()
  const firstImport = useFreshness(freshness => freshness?.firstImport ?? 'done')
  const { total = 0, savedCount, syncedAt } = state
  return (
    <View style={styles.notes}>
      {savedCount !== undefined && (
        <Caveat icon={WifiOff} text={t('list.offline', { total, count: savedCount })} />
      )}
      {firstImport !== 'done' && total > 0 && (
        <Caveat icon={Hourglass} text={t(`list.partial.${firstImport}`)} />
      )}
      <StaleNotice syncedAt={syncedAt} />
    </View>
  )
}

const styles = StyleSheet.create({ notes: { paddingHorizontal: spacing.sm } })
