import type { Animal } from '@adoption/shared'
import MapPin from 'lucide-react-native/icons/map-pin'
import { useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { DistrictPicker } from '@/components/browse/sheet'
import { TextButton } from '@/components/ui/TextButton'
import { comparedFacts } from '@/hooks/wishlist/use-compared-facts'
import { useTranslation } from '@/i18n'
import { saveSearch, useHome } from '@/store/browse/saved-search'
import { spacing, useLargeText } from '@/theme'
import { NoteButton } from '../notes/NoteButton'
import { ColumnPhoto, ColumnTitle } from './ColumnHead'
import { CompareRow } from './CompareRow'
import { FactCell } from './FactCell'

/** Narrower columns would break words, so the table scrolls sideways instead. */
const NARROWEST = { usual: 88, large: 160 }

export function CompareTable({ animals }: { readonly animals: Animal[] }) {
  const { t } = useTranslation()
  const home = useHome()
  const [choosingHome, setChoosingHome] = useState(false)
  const width = animals.length * NARROWEST[useLargeText() ? 'large' : 'usual']
  const askForHome = !home && (
    <TextButton
      icon={MapPin}
      label={t('wishlist.compare.setHome')}
      onPress={() => setChoosingHome(true)}
    />
  )

  return (
    <>
      <ScrollView horizontal bounces={false} contentContainerStyle={styles.sideways}>
        <ScrollView
          stickyHeaderIndices={[0]}
          style={{ width }}
          contentContainerStyle={styles.table}
        >
          <CompareRow animals={animals}>{animal => <ColumnPhoto animal={animal} />}</CompareRow>
          <CompareRow animals={animals}>{animal => <ColumnTitle animal={animal} />}</CompareRow>
          {comparedFacts.map(fact => (
            <CompareRow
              key={fact}
              label={t(`wishlist.compare.row.${fact}`)}
              action={fact === 'distance' && askForHome}
              animals={animals}
            >
              {animal => <FactCell animal={animal} fact={fact} />}
            </CompareRow>
          ))}
          <CompareRow label={t('wishlist.note.title')} animals={animals}>
            {animal => <NoteButton noticeNo={animal.noticeNo} lines={16} />}
          </CompareRow>
        </ScrollView>
      </ScrollView>
      {choosingHome && (
        <DistrictPicker
          title={t('browse.distance.home')}
          onPick={near => saveSearch({ near })}
          onClose={() => setChoosingHome(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  sideways: { flexGrow: 1 },
  table: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
})
