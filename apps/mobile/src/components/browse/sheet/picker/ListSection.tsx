import type { FacetName, NamedValue } from '@adoption/shared'
import { useState } from 'react'
import { Disclosure } from '@/components/ui/Disclosure'
import { useFinder } from '@/hooks/browse/use-finder'
import { isNamed, keepName, useValueNames } from '@/hooks/browse/value-names'
import { useTranslation } from '@/i18n'
import { choosing, toggled } from '@/lib/browse/choices'
import { useSearchReader } from '@/store/animal/search-reader'
import type { SectionProps } from '../props'
import { useSummary } from '../use-summary'
import { ValuePicker } from './ValuePicker'

interface Props extends SectionProps {
  readonly name: FacetName
}

/** A facet with too many values for chips, as a row that opens its picker. */
export function ListSection({ name, draft, counts, onChange }: Props) {
  const { t, language } = useTranslation()
  const spelling = language === 'ko' ? 'name' : 'nameEn'
  const { findValues } = useFinder()
  const { breedByKey } = useSearchReader()
  const summarise = useSummary()
  const chosen: string[] = draft[name]
  // While the picker is open, what was chosen before leads it, so that no row moves under a finger.
  const [leading, setLeading] = useState<string[]>()
  const title = t(`facets.${name}.title`)
  const listed = counts?.[name].filter(isNamed) ?? []
  const asked = [...new Set([...chosen, ...(leading ?? [])])]
  const known = [...listed, ...useValueNames(asked.map(value => ({ field: name, value })))]

  // An alert or a lost pet may be of a breed that no shelter has today.
  const breedOf = (value: string) => (name === 'breed' ? breedByKey?.(value) : undefined)
  const fitsKind = (value: string) =>
    draft.kind === 'all' || draft.kind === (breedOf(value)?.kind ?? draft.kind)

  function nameOf(value: string): NamedValue | undefined {
    const breed = breedOf(value)
    return breed
      ? { value, name: breed.ko, nameEn: breed.en }
      : known.find(it => it.value === value)
  }
  const labelOf = (value: string) => nameOf(value)?.[spelling] ?? title

  function toggle(value: string) {
    const named = nameOf(value)
    if (named) keepName(name, named)
    onChange(choosing(name, toggled(chosen, value)))
  }

  return (
    <Disclosure
      label={title}
      summary={summarise(chosen.map(labelOf)) ?? t('browse.any')}
      open={leading !== undefined}
      onToggle={() => setLeading(chosen)}
    >
      <ValuePicker
        name={name}
        find={text =>
          text
            ? findValues(name, text, known).filter(fitsKind)
            : [...(leading ?? []), ...listed.map(({ value }) => value)]
        }
        describe={value => ({ label: labelOf(value) })}
        counts={counts?.[name]}
        chosen={chosen}
        onToggle={toggle}
        onClose={() => setLeading(undefined)}
      />
    </Disclosure>
  )
}
