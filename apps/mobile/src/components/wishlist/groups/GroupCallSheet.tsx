import { isInCare } from '@adoption/shared'
import { StyleSheet, View } from 'react-native'
import { ContactButtons } from '@/components/shelter/call/ContactButtons'
import { Phrase } from '@/components/shelter/call/Phrase'
import { Card } from '@/components/ui/Card'
import { Sheet } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n'
import type { ShelterGroup } from '@/lib/wishlist/groups'
import { keysOf } from '@/store/animal/copies'
import { useNotes } from '@/store/wishlist/notes'
import { spacing } from '@/theme'
import { AnimalLine } from '../AnimalLine'
import { NoteSummary } from '../notes/NoteSummary'
import { markCalled } from './mark-called'

interface Props {
  readonly group: ShelterGroup
  readonly onClose: () => void
}

/** Stays open behind the dialler, with every notice number and what the caller meant to ask. */
export function GroupCallSheet({ group: { shelter, animals }, onClose }: Props) {
  const { t } = useTranslation()
  const notes = useNotes()
  const inCare = animals.filter(isInCare)
  const uncalled = keysOf(inCare).filter(
    key => (notes.get(key)?.step ?? 'interested') === 'interested'
  )

  function finish() {
    onClose()
    markCalled(uncalled)
  }

  const mark = { label: t('wishlist.group.markCalled'), onPress: finish }
  const footer = (
    <View style={styles.footer}>
      <ContactButtons shelter={shelter} beside={uncalled.length > 0 ? mark : undefined} />
    </View>
  )
  return (
    <Sheet title={shelter.name} footer={footer} onClose={onClose}>
      {inCare.length > 0 && (
        <Card>
          <Phrase name="greeting" number={inCare.map(it => `\n${it.displayNoticeNo}`).join()} />
          <Phrase name="stillThere" />
          <Phrase name="visit" />
        </Card>
      )}
      {animals.map(animal => {
        const note = notes.get(animal.noticeNo)
        return (
          <View key={animal.noticeNo} style={styles.animal}>
            <AnimalLine animal={animal} />
            {!isInCare(animal) && (
              <Text variant="small" color="textSecondary">
                {t('notice.advice.closed')}
              </Text>
            )}
            {note && <NoteSummary note={note} />}
          </View>
        )
      })}
    </Sheet>
  )
}

const styles = StyleSheet.create({ footer: { flex: 1 }, animal: { gap: spacing.sm } })
