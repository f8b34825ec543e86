import { facets, type Facet, type FacetName } from '@adoption/shared'
import { ChipGroup } from '@/components/ui/ChipGroup'
import { useChoiceLabel } from '@/hooks/browse/use-choice-label'
import { countIn } from '@/hooks/browse/use-facet-counts'
import { useTranslation } from '@/i18n'
import { choosing, toggled } from '@/lib/browse/choices'
import { Swatches } from './colour/Swatches'
import { ListSection } from './picker/ListSection'
import { PlaceSection } from './place/PlaceSection'
import type { SectionProps } from './props'

/** A facet, with the control that its entry in the table names. */
export function FacetSection({ name, ...section }: SectionProps & { readonly name: FacetName }) {
  const { t } = useTranslation()
  const labelOf = useChoiceLabel()
  const { control, values = [] }: Facet = facets[name]
  if (control === 'places') return <PlaceSection {...section} />
  if (control === 'list') return <ListSection name={name} {...section} />

  const { draft, counts, onChange } = section
  const group = {
    label: t(`facets.${name}.title`),
    hint: t(`facets.${name}.hint`, { defaultValue: '' }),
    choices: values.map(value => ({
      value,
      label: labelOf({ field: name, value }),
      count: countIn(counts?.[name], value),
    })),
    chosen: draft[name],
    onPress: (value: string) => onChange(choosing(name, toggled(draft[name], value))),
  }
  return control === 'swatches' ? <Swatches {...group} /> : <ChipGroup tiles {...group} />
}
