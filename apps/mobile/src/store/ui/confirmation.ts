import { create } from 'zustand'

interface Question {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
}

type Pending = Question & { answer: (confirmed: boolean) => void }

export const useConfirmation = create<{ pending: Pending | null }>(() => ({ pending: null }))

/** Asks before something that cannot be undone. `Alert.alert` does nothing on the web. */
export const confirm = (question: Question) =>
  new Promise<boolean>(resolve => {
    useConfirmation.getState().pending?.answer(false)
    function answer(confirmed: boolean) {
      useConfirmation.setState({ pending: null })
      resolve(confirmed)
    }
    useConfirmation.setState({ pending: { ...question, answer } })
  })
