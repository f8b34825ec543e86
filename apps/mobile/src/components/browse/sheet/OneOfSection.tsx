import { ChoiceGroup } from '@/components/ui/ChoiceGroup'
import { useChoiceLabel } from '@/hooks/browse/use-choice-label'
import { countIn } from '@/hooks/browse/use-facet-counts'
import { useTranslation } from '@/i18n'
import type { SectionProps } from './props'

interface Props extends SectionProps {
  readonly field: 'kind' | 'stage'
  readonly values: readonly string[]
}

/** A field that takes exactly one value. */
export function OneOfSection({ field, values, draft, counts, onChange }: Props) {
  const { t } = useTranslation()
  const labelOf = useChoiceLabel()
  return (
    <ChoiceGroup
      tiles
      label={t(`browse.field.${field}`)}
      choices={values.map(value => ({
        value,
        label: labelOf({ field, value }),
        count: countIn(counts?.[field], value),
      }))}
      value={draft[field]}
      onChange={value => onChange({ [field]: value })}
    />
  )
}
