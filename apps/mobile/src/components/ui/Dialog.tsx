import { KeyboardAvoidingView, ScrollView } from 'react-native'
import { makeStyles, spacing } from '@/theme'
import { Card } from './Card'
import { Overlay, type OverlayProps } from './Overlay'

/** A small card in the middle of the screen, open while mounted. */
export function Dialog({ title, onClose, children }: OverlayProps) {
  const styles = useStyles()
  return (
    <Overlay title={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
          <Card title={title} style={styles.card}>
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Overlay>
  )
}

const useStyles = makeStyles(colors => ({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  card: { width: '100%', maxWidth: 400, padding: spacing.xl },
}))
