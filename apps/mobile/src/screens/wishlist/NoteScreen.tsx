import Trash from 'lucide-react-native/icons/trash'
import { Pending } from '@/components/animal/detail/Pending'
import { Button } from '@/components/ui/Button'
import { FormBody } from '@/components/ui/FormBody'
import { IconButton } from '@/components/ui/IconButton'
import { Screen } from '@/components/ui/Screen'
import { AnimalLine } from '@/components/wishlist/AnimalLine'
import { askToDelete } from '@/components/wishlist/notes/ask-to-delete'
import { NoteFields } from '@/components/wishlist/notes/NoteFields'
import { useAnimal } from '@/hooks/animal/use-animal'
import { useDiscardGuard } from '@/hooks/ui/use-discard-guard'
import { useNoteDraft } from '@/hooks/wishlist/use-note-draft'
import { useTranslation } from '@/i18n'
import type { ScreenProps } from '@/lib/navigation/routes'
import { showToast } from '@/store/ui/toast'
import { notebook, useNote } from '@/store/wishlist/notes'

/** A link can give this screen another animal, which must not inherit the draft. */
export function NoteScreen(props: ScreenProps<'AnimalNote'>) {
  return <Editor key={props.route.params.noticeNo} {...props} />
}

function Editor({ route, navigation }: ScreenProps<'AnimalNote'>) {
  const { t } = useTranslation()
  const { animal, query } = useAnimal(route.params.noticeNo)
  const { noticeNo } = animal ?? route.params
  const note = useNote(noticeNo)
  const draft = useNoteDraft(noticeNo)
  const withoutAsking = useDiscardGuard(draft.isDirty)
  const title = t('wishlist.note.title')

  function save() {
    // A second tap finds this screen already leaving.
    if (!navigation.isFocused()) return
    if (draft.edit) notebook.edit(noticeNo, draft.edit)
    if (draft.hasRival) showToast(t('wishlist.note.bothKept'))
    withoutAsking(navigation.goBack)
  }

  async function remove() {
    if (note && (await askToDelete(noticeNo, note))) withoutAsking(navigation.goBack)
  }

  if (!animal && !note) return <Pending subject="animal" title={title} query={query} />
  return (
    <Screen
      title={title}
      actions={
        note && (
          <IconButton
            icon={Trash}
            label={t('wishlist.note.delete')}
            onPress={() => void remove()}
          />
        )
      }
      footer={<Button label={t('common.save')} disabled={!draft.canSave} onPress={save} />}
    >
      <FormBody>
        {animal && <AnimalLine animal={animal} />}
        <NoteFields draft={draft} />
      </FormBody>
    </Screen>
  )
}
