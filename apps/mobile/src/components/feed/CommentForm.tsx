import { commentTextSchema, countCharacters, MAX_COMMENT_LENGTH } from '@adoption/shared'
import { zodResolver } from '@hookform/resolvers/zod'
import SendHorizontal from 'lucide-react-native/icons/send-horizontal'
import { useEffect, type ComponentRef, type Ref } from 'react'
import { useController, useForm } from 'react-hook-form'
import { StyleSheet, View, type TextInput } from 'react-native'
import { z } from 'zod'
import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { TextField } from '@/components/ui/TextField'
import { useOnline } from '@/hooks/network/use-online'
import { useRequireMember } from '@/hooks/account/use-require-member'
import { describeFailure, useTranslation } from '@/i18n'
import { useMember } from '@/store/account/session'
import { spacing } from '@/theme'

const resolver = zodResolver(z.object({ text: commentTextSchema }))

interface Props {
  readonly ref: Ref<ComponentRef<typeof TextInput>>
  readonly onTyping: (unsent: boolean) => void
  readonly onSend: (text: string) => Promise<void>
}

export function CommentForm({ ref, onTyping, onSend }: Props) {
  const { t } = useTranslation()
  const member = useMember()
  const online = useOnline()
  const requireMember = useRequireMember()
  const form = useForm({ resolver, mode: 'onChange', defaultValues: { text: '' } })
  const { value, onChange } = useController({ control: form.control, name: 'text' }).field
  const { isSubmitting, errors } = form.formState
  const unsent = value.trim() !== ''

  useEffect(() => onTyping(unsent), [onTyping, unsent])

  async function send({ text }: { text: string }) {
    try {
      await onSend(text)
      // What was typed while it was on its way stays.
      const typed = form.getValues('text')
      form.reset()
      if (typed !== value) form.setValue('text', typed.replace(value, ''), { shouldValidate: true })
    } catch (error) {
      form.setError('root', { message: describeFailure(error) })
    }
  }

  if (!member?.nickname) {
    return (
      <Button
        variant="secondary"
        label={t(member ? 'account.nickname.choose' : 'feed.comments.signIn')}
        disabled={!online}
        onPress={() => requireMember()}
      />
    )
  }

  const tooLong = errors.text && countCharacters(value) > MAX_COMMENT_LENGTH
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          ref={ref}
          hideLabel
          multiline
          label={t('feed.comments.field')}
          placeholder={t('feed.comments.field')}
          value={value}
          onChangeText={onChange}
          error={tooLong ? t('feed.tooLong', { max: MAX_COMMENT_LENGTH }) : errors.root?.message}
          style={styles.input}
        />
      </View>
      <IconButton
        icon={SendHorizontal}
        disc="brand"
        color="onBrand"
        label={t('feed.comments.send')}
        disabled={!online || !unsent || tooLong || isSubmitting}
        onPress={() => requireMember(() => void form.handleSubmit(send)())}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1 },
  input: { maxHeight: 120 },
})
