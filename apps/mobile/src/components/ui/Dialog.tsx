import type { ReactNode } from 'react'
import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native'
import { makeStyles, spacing } from '@/theme'
import { Card } from './Card'

interface Props {
  readonly title: string
  readonly onClose: () => void
  readonly children: ReactNode
}

/** A small card in the middle of the screen, open while mounted. */
export function Dialog({ title, onClose, children }: Props) {
  const styles = useStyles()
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
          <Card title={title} style={styles.card}>
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  )
}

const useStyles = makeStyles(colors => ({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  card: { width: '100%', maxWidth: 400, padding: spacing.xl },
}))
