import type { ComponentType } from 'react'
import { Button } from '@/components/ui/Button'
import { Dialog } from '@/components/ui/Dialog'
import { onDemand } from '@/components/ui/on-demand'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n'

interface Closable {
  readonly onClose: () => void
}

function NotLoaded({ onRetry, onClose }: Closable & { readonly onRetry: () => void }) {
  const { t } = useTranslation()
  return (
    <Dialog title={t('common.errorTitle')} onClose={onClose}>
      <Text>{t('errors.unreachable')}</Text>
      <Button label={t('common.retry')} onPress={onRetry} />
      <Button variant="quiet" label={t('common.close')} onPress={onClose} />
    </Dialog>
  )
}

const load = () => import('@/later')

const sheet = <Props extends Closable>(
  pick: (sheets: Awaited<ReturnType<typeof load>>) => ComponentType<Props>
) => onDemand<Props>(async () => pick(await load()), NotLoaded)

export const FilterSheet = sheet(sheets => sheets.FilterSheet)
export const ApplySheet = sheet(sheets => sheets.ApplySheet)
export const SortSheet = sheet(sheets => sheets.SortSheet)
export const LostPetSheet = sheet(sheets => sheets.LostPetSheet)
export const DistrictPicker = sheet(sheets => sheets.DistrictPicker)
export const NameDialog = sheet(sheets => sheets.NameDialog)
