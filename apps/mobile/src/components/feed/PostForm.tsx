import type { Post } from '@adoption/shared'
import { useState } from 'react'
import { Keyboard } from 'react-native'
import { Button } from '@/components/ui/Button'
import { FormBody } from '@/components/ui/FormBody'
import { Problem } from '@/components/ui/Problem'
import { Screen } from '@/components/ui/Screen'
import { useDiscardGuard } from '@/hooks/ui/use-discard-guard'
import { useOnline } from '@/hooks/network/use-online'
import { usePostForm } from '@/hooks/feed/use-post-form'
import { useRequireMember } from '@/hooks/account/use-require-member'
import { useTranslation } from '@/i18n'
import { AnimalField } from './AnimalField'
import { PhotoField } from './PhotoField'
import { StoryField } from './StoryField'
import { UploadProgress } from './UploadProgress'

interface Props {
  readonly edited?: Post
  readonly onSaved: () => void
}

export function PostForm({ edited, onSaved }: Props) {
  const { t } = useTranslation()
  const online = useOnline()
  const requireMember = useRequireMember()
  const { form, progress, submit, leaving } = usePostForm(edited)
  const { isDirty, isSubmitting, errors } = form.formState
  const [preparing, setPreparing] = useState(0)
  const leaveUnasked = useDiscardGuard(isDirty, leaving)
  const failure = errors.root?.message
  const field = { control: form.control, disabled: isSubmitting }

  function save() {
    // It could cover a field's error.
    Keyboard.dismiss()
    void submit(() => leaveUnasked(onSaved))
  }

  const footer = (
    <>
      {isSubmitting && <UploadProgress share={progress} />}
      {!isSubmitting && failure && <Problem text={`${failure} ${t('feed.compose.kept')}`} />}
      <Button
        label={t(edited ? 'common.save' : 'feed.compose.publish')}
        busy={isSubmitting}
        disabled={!online || preparing > 0 || (edited && !isDirty)}
        onPress={() => requireMember(save)}
      />
    </>
  )

  return (
    <Screen title={t(edited ? 'feed.editPost' : 'feed.newPost')} footer={footer}>
      <FormBody>
        <PhotoField {...field} preparing={preparing} onPreparing={setPreparing} />
        <StoryField {...field} />
        <AnimalField {...field} initial={edited?.linkedAnimal} />
      </FormBody>
    </Screen>
  )
}
