import { useNavigation } from '@react-navigation/native'
import NotebookPen from 'lucide-react-native/icons/notebook-pen'
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { Note } from '@/components/ui/Note'
import { Option } from '@/components/ui/Option'
import { useTranslation } from '@/i18n'
import { useNote } from '@/store/wishlist/notes'
import { spacing, TOUCH_TARGET } from '@/theme'
import { NoteSummary } from './NoteSummary'

interface Props {
  readonly noticeNo: string
  readonly lines: number
  readonly style?: StyleProp<ViewStyle>
}

/** The start of an animal's note, or the offer of one. It opens the editor. */
export function NoteButton({ noticeNo, lines, style }: Props) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const note = useNote(noticeNo)
  const label = note
    ? [t('wishlist.note.edit'), t(`wishlist.note.steps.${note.step}`), ...note.texts].join(', ')
    : t('wishlist.note.add')
  return (
    <Option
      label={label}
      onPress={() => navigation.navigate('AnimalNote', { noticeNo })}
      style={[styles.button, style]}
    >
      {note ? (
        <NoteSummary note={note} lines={lines} />
      ) : (
        <Note icon={NotebookPen} text={label} variant="caption" color="textSecondary" />
      )}
    </Option>
  )
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', minHeight: TOUCH_TARGET, paddingVertical: spacing.sm },
})
