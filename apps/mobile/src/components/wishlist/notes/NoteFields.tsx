import { countCharacters, MAX_NOTE_LENGTH as max, MAX_NOTES, noteSteps } from '@adoption/shared'
import Layers from 'lucide-react-native/icons/layers'
import Lock from 'lucide-react-native/icons/lock'
import { StyleSheet, View } from 'react-native'
import { Caveat } from '@/components/ui/Caveat'
import { ChoiceGroup } from '@/components/ui/ChoiceGroup'
import { Note } from '@/components/ui/Note'
import { Problem } from '@/components/ui/Problem'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { TextField } from '@/components/ui/TextField'
import type { useNoteDraft } from '@/hooks/wishlist/use-note-draft'
import { useTranslation } from '@/i18n'
import { useNotes } from '@/store/wishlist/notes'
import { spacing } from '@/theme'
import { NotesLink } from './NotesLink'

export function NoteFields({ draft }: { readonly draft: ReturnType<typeof useNoteDraft> }) {
  const { t } = useTranslation()
  const notes = useNotes()
  return (
    <>
      <ChoiceGroup
        label={t('wishlist.note.step')}
        choices={noteSteps.map(value => ({ value, label: t(`wishlist.note.steps.${value}`) }))}
        value={draft.step}
        onChange={draft.setStep}
      />
      <Section title={t('wishlist.note.text')}>
        {draft.combines && <Caveat icon={Layers} text={t('wishlist.note.several')} />}
        <TextField
          multiline
          hideLabel
          label={t('wishlist.note.text')}
          placeholder={t('wishlist.note.placeholder')}
          value={draft.text}
          onChangeText={draft.setText}
          error={draft.isTooLong ? t('wishlist.note.tooLong', { max }) : undefined}
          style={styles.input}
        />
        <View style={styles.below}>
          <Note icon={Lock} text={t('wishlist.note.private')} color="textSecondary" />
          <Text variant="small" color={draft.isTooLong ? 'danger' : 'textSecondary'}>
            {t('wishlist.note.length', { length: countCharacters(draft.text.trim()), max })}
          </Text>
        </View>
      </Section>
      {draft.lacksRoom && (
        <View>
          <Problem text={t('wishlist.note.full', { max: MAX_NOTES })} />
          <NotesLink label={t('wishlist.note.makeRoom')} noticeNos={[...notes.keys()]} />
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  // Past its height the field scrolls inside, which keeps the cursor above the keyboard.
  input: { height: 176, textAlignVertical: 'top' },
  below: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
})
