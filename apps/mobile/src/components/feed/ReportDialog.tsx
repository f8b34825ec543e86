import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { Button } from '@/components/ui/Button'
import { ChoiceGroup } from '@/components/ui/ChoiceGroup'
import { Dialog } from '@/components/ui/Dialog'
import { Problem } from '@/components/ui/Problem'
import { sendReport, type Reported } from '@/hooks/feed/reports'
import { describeFailure, useTranslation } from '@/i18n'
import { showToast } from '@/store/ui/toast'

const reasons = ['spam', 'sale', 'cruelty', 'abuse', 'other'] as const

interface Props {
  readonly reported: Reported
  readonly onClose: () => void
}

export function ReportDialog({ reported, onClose }: Props) {
  const { t } = useTranslation()
  const [reason, setReason] = useState('')
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => sendReport(reported, reason),
    onSuccess() {
      showToast(t('feed.report.done'))
      onClose()
    },
  })

  return (
    <Dialog
      title={t(reported.commentId ? 'feed.report.comment' : 'feed.report.post')}
      onClose={onClose}
    >
      <ChoiceGroup<string>
        label={t('feed.report.reason')}
        choices={reasons.map(value => ({ value, label: t(`feed.report.reasons.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
      {error && <Problem text={describeFailure(error)} />}
      <Button
        label={t('feed.report.send')}
        disabled={!reason}
        busy={isPending}
        onPress={() => mutate()}
      />
      <Button variant="quiet" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  )
}
