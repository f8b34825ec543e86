import NotebookPen from 'lucide-react-native/icons/notebook-pen'
import { useState } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import { TextButton } from '@/components/ui/TextButton'
import { NotesSheet } from './NotesSheet'

interface Props {
  readonly label: string
  readonly noticeNos: string[]
  readonly style?: StyleProp<ViewStyle>
}

/** Opens the notes on these animals. */
export function NotesLink({ noticeNos, ...button }: Props) {
  const [open, setOpen] = useState(false)
  return (
    <>
      <TextButton {...button} icon={NotebookPen} onPress={() => setOpen(true)} />
      {open && <NotesSheet noticeNos={noticeNos} onClose={() => setOpen(false)} />}
    </>
  )
}
