import { useTranslation } from '@/i18n'
import { useConfirmation } from '@/store/ui/confirmation'
import { Button } from './Button'
import { Dialog } from './Dialog'
import { Text } from './Text'

export function ConfirmationHost() {
  const { t } = useTranslation()
  const { pending } = useConfirmation()
  if (!pending) return null
  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), answer } = pending
  return (
    <Dialog title={title} onClose={() => answer(false)}>
      <Text color="textSecondary">{message}</Text>
      <Button variant="danger" label={confirmLabel} onPress={() => answer(true)} />
      <Button variant="secondary" label={cancelLabel} onPress={() => answer(false)} />
    </Dialog>
  )
}
