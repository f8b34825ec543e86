import { useNavigation } from '@react-navigation/native'
import NotebookPen from 'lucide-react-native/icons/notebook-pen'
import { StyleSheet } from 'react-native'
import { Card } from '@/components/ui/Card'
import { MenuRow } from '@/components/ui/MenuRow'
import { TextButton } from '@/components/ui/TextButton'
import { useTranslation } from '@/i18n'
import { useNote } from '@/store/wishlist/notes'
import { spacing } from '@/theme'
import { NoteSummary } from './NoteSummary'

/** The reader's own note on Detail. It is one quiet row until there is one. */
export function NoteCard({ noticeNo }: { readonly noticeNo: string }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const note = useNote(noticeNo)
  const edit = () => navigation.navigate('AnimalNote', { noticeNo })

  return note ? (
    <Card title={t('wishlist.note.title')} icon={NotebookPen}>
      <NoteSummary note={note} />
      <TextButton label={t('wishlist.note.edit')} onPress={edit} style={styles.edit} />
    </Card>
  ) : (
    <Card style={styles.offer}>
      <MenuRow icon={NotebookPen} label={t('wishlist.note.add')} onPress={edit} />
    </Card>
  )
}

const styles = StyleSheet.create({
  offer: { paddingVertical: 0 },
  edit: { marginVertical: -spacing.sm },
})
