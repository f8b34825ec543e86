import type { BlockedMember } from '@adoption/shared'
import { useMutation } from '@tanstack/react-query'
import { View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Text } from '@/components/ui/Text'
import { unblock } from '@/hooks/feed/blocks'
import { useOnline } from '@/hooks/network/use-online'
import { useTranslation } from '@/i18n'
import { showFailure } from '@/store/ui/toast'
import { makeStyles, spacing } from '@/theme'

export function BlockedRow({ member }: { readonly member: BlockedMember }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const online = useOnline()
  const { mutate, isPending, variables } = useMutation({
    mutationFn: unblock,
    onError: showFailure,
  })
  return (
    <View style={styles.row}>
      <Text variant="bodyStrong" style={styles.name}>
        {member.nickname}
      </Text>
      <Button
        variant="secondary"
        label={t('feed.block.lift')}
        aria-label={t('feed.block.liftLabel', { name: member.nickname })}
        busy={isPending && variables.id === member.id}
        disabled={!online}
        onPress={() => mutate(member)}
      />
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  name: { flexGrow: 1, flexShrink: 1 },
}))
