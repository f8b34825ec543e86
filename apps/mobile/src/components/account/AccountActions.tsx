import { useMutation } from '@tanstack/react-query'
import LogOut from 'lucide-react-native/icons/log-out'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { useOnline } from '@/hooks/use-online'
import { describeFailure } from '@/i18n'
import { confirm } from '@/store/confirmation'
import { deleteAccount, signOut } from '@/store/session'
import { showToast } from '@/store/toast'
import { spacing } from '@/theme'

export function AccountActions() {
  const { t } = useTranslation()
  const online = useOnline()
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast(t('account.deletion.done')),
    onError: error => showToast(describeFailure(error)),
  })

  async function askToDelete() {
    const confirmed = await confirm({
      title: t('account.deletion.title'),
      message: t('account.deletion.message'),
      confirmLabel: t('account.deletion.action'),
    })
    if (confirmed) deletion.mutate()
  }

  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        icon={LogOut}
        label={t('account.signOut')}
        disabled={deletion.isPending}
        onPress={() => void signOut()}
        style={styles.action}
      />
      <Button
        variant="danger"
        label={t('account.deletion.action')}
        busy={deletion.isPending}
        disabled={!online}
        onPress={() => void askToDelete()}
        style={styles.action}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
})
