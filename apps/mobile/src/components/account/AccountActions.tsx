import { useMutation } from '@tanstack/react-query'
import LogOut from 'lucide-react-native/icons/log-out'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { TextButton } from '@/components/ui/TextButton'
import { useOnline } from '@/hooks/network/use-online'
import { useTranslation } from '@/i18n'
import { confirm } from '@/store/ui/confirmation'
import { deleteAccount } from '@/store/account/deletion'
import { signOut, useSession } from '@/store/account/session'
import { showFailure, showToast } from '@/store/ui/toast'
import { countUnsent } from '@/store/wishlist/unsent'
import { spacing } from '@/theme'

export function AccountActions() {
  const { t } = useTranslation()
  const online = useOnline()
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onError: error =>
      useSession.getState().deletion === 'unanswered'
        ? showToast(t('account.deletion.unanswered'))
        : showFailure(error),
  })

  async function askToSignOut() {
    const count = countUnsent()
    const confirmed =
      count === 0 ||
      (await confirm({
        title: t('wishlist.signOut.title', { count }),
        message: t('wishlist.signOut.message'),
        confirmLabel: t('wishlist.signOut.anyway'),
        cancelLabel: t('wishlist.signOut.stay'),
      }))
    if (confirmed) await signOut()
  }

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
        onPress={() => void askToSignOut()}
      />
      <TextButton
        color="danger"
        label={t('account.deletion.action')}
        disabled={!online || deletion.isPending}
        onPress={() => void askToDelete()}
        style={styles.delete}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  delete: { alignSelf: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
})
