import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'
import { describeFailure, useTranslation } from '@/i18n'
import { Button } from './Button'
import { Message } from './Message'

interface Props {
  readonly error: unknown
  readonly onRetry: () => unknown
  /** Further ways out. */
  readonly children?: ReactNode
}

export function ErrorMessage({ error, onRetry, children }: Props) {
  const { t } = useTranslation()
  return (
    <Message icon={CloudOff} title={t('common.errorTitle')} text={describeFailure(error)}>
      <Button label={t('common.retry')} onPress={() => void onRetry()} />
      {children}
    </Message>
  )
}
