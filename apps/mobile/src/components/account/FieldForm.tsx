import { zodResolver } from '@hookform/resolvers/zod'
import type { ComponentProps } from 'react'
import { useController, useForm } from 'react-hook-form'
import { z } from 'zod'
import { Button } from '@/components/ui/Button'
import { TextField } from '@/components/ui/TextField'
import { describeFailure } from '@/i18n'

interface Props extends ComponentProps<typeof TextField> {
  readonly schema: z.ZodType<string, string>
  /** Shown when the text breaks the schema. */
  readonly rule: string
  readonly describe?: typeof describeFailure
  readonly submitLabel: string
  /** Its failure shows beside the field, and the text stays. */
  readonly onSubmit: (value: string) => Promise<unknown>
}

/** A form of one field and its button, with any children between them. */
export function FieldForm({
  schema,
  rule,
  describe = describeFailure,
  submitLabel,
  onSubmit,
  defaultValue,
  children,
  ...input
}: Props) {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: defaultValue ?? '' },
  })
  const { field, fieldState } = useController({ control, name: 'text' })
  const { ref, value, onChange, onBlur } = field
  const { error } = fieldState

  const send = handleSubmit(({ text }) =>
    onSubmit(text).catch((failure: unknown) =>
      setError('text', { type: 'server', message: describe(failure) })
    )
  )
  const { isSubmitting } = formState
  const submit = () => void (isSubmitting || send())

  return (
    <>
      <TextField
        autoCapitalize="none"
        autoCorrect={false}
        {...input}
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        onSubmitEditing={submit}
        error={error && (error.type === 'server' ? error.message : rule)}
      />
      {children}
      <Button label={submitLabel} busy={isSubmitting} onPress={submit} />
    </>
  )
}
