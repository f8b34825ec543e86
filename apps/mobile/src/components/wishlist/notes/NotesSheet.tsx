import { StackActions, useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Section } from '@/components/ui/Section'
import { Sheet } from '@/components/ui/Sheet'
import { Tappable } from '@/components/ui/Tappable'
import { Text } from '@/components/ui/Text'
import { useFollowed } from '@/hooks/animal/use-copies'
import { useTranslation } from '@/i18n'
import { useNotes } from '@/store/wishlist/notes'
import { AnimalLine } from '../AnimalLine'
import { NoteSummary } from './NoteSummary'

/** There can be a thousand, and a sheet draws all that it is given. */
const SHOWN_AT_ONCE = 20

interface Props {
  readonly noticeNos: string[]
  readonly onClose: () => void
}

export function NotesSheet({ noticeNos, onClose }: Props) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const notes = useNotes()
  const [count, setCount] = useState(SHOWN_AT_ONCE)
  const shown = noticeNos.slice(0, count)
  const copies = useFollowed(shown)

  function open(noticeNo: string) {
    onClose()
    // Pushed, so that a note that is being written stays below it.
    if (navigation.isFocused()) navigation.dispatch(StackActions.push('AnimalNote', { noticeNo }))
  }

  return (
    <Sheet title={t('wishlist.note.all')} onClose={onClose}>
      <Section>
        {shown.map((noticeNo, index) => {
          const [note, animal] = [notes.get(noticeNo), copies[index]?.animal]
          return (
            <Tappable key={noticeNo} shrink={0.01} onPress={() => open(noticeNo)}>
              <Card>
                {animal ? (
                  <AnimalLine animal={animal} />
                ) : (
                  <Text variant="bodyStrong">{noticeNo}</Text>
                )}
                {note && <NoteSummary note={note} lines={3} />}
              </Card>
            </Tappable>
          )
        })}
        {noticeNos.length > count && (
          <Button
            variant="quiet"
            label={t('wishlist.note.more')}
            onPress={() => setCount(count + SHOWN_AT_ONCE)}
          />
        )}
      </Section>
    </Sheet>
  )
}
