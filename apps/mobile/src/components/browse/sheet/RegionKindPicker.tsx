import { kindChoices, type KindChoice } from '@adoption/shared'
import { useTranslation } from 'react-i18next'
import { ChoiceGroup } from '@/components/ui/ChoiceGroup'
import { ErrorMessage } from '@/components/ui/ErrorMessage'
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton'
import { useRegions } from '@/hooks/browse/use-regions'
import { RegionPicker } from './RegionPicker'

export interface RegionAndKind {
  region?: string
  kind: KindChoice
}

interface Props {
  readonly value: RegionAndKind
  readonly onChange: (value: RegionAndKind) => void
  /** Leaves out "All of Korea". */
  readonly regionRequired?: boolean
}

/** The part of the Filter Sheet that region alerts share. */
export function RegionKindPicker({ value, onChange, regionRequired }: Props) {
  const { t } = useTranslation()
  const regions = useRegions()
  return (
    <>
      {regions.data ? (
        <RegionPicker
          regions={regions.data}
          code={value.region}
          required={regionRequired}
          onChange={region => onChange({ ...value, region })}
        />
      ) : regions.isError ? (
        <ErrorMessage error={regions.error} onRetry={regions.refetch} />
      ) : (
        <Skeleton>
          <SkeletonBlock height={56} />
        </Skeleton>
      )}
      <ChoiceGroup
        label={t('browse.field.kind')}
        choices={kindChoices.map(kind => ({ value: kind, label: t(`animal.kind.${kind}`) }))}
        value={value.kind}
        onChange={kind => onChange({ ...value, kind })}
      />
    </>
  )
}
