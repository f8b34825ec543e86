import { create } from 'zustand'
import { describeFailure } from '@/i18n'

interface Toast {
  message: string
  action?: { label: string; onPress: () => void }
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }))

/** A short message at the foot of the screen. It replaces the one before. */
export const showToast = (message: string, action?: Toast['action']) =>
  useToast.setState({ toast: { message, action } })

export const showFailure = (error: unknown) => showToast(describeFailure(error))

export const hideToast = () => useToast.setState({ toast: null })
