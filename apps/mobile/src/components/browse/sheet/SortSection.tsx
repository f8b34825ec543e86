import { sorts, type Sort } from '@adoption/shared'
import { useState } from 'react'
import { ChoiceGroup } from '@/components/ui/ChoiceGroup'
import { Section } from '@/components/ui/Section'
import { useTranslation } from '@/i18n'
import { DistrictField } from './place/DistrictField'
import type { SectionProps } from './props'

/** "Nearest" asks for a home first, if there is none. */
export function SortSection({ draft, onChange }: SectionProps) {
  const { t } = useTranslation()
  const [wanted, setWanted] = useState<Sort>()
  // A lost pet's sort changes which animals are listed, so only a filter that has it shows it.
  const offered = sorts.filter(sort => sort !== 'bestMatch' || sort === draft.sort)
  const needsHome = (sort: Sort | undefined) => sort === 'nearest' && !draft.near

  return (
    <>
      <ChoiceGroup
        tiles
        label={t('browse.field.sort')}
        choices={offered.map(value => ({ value, label: t(`browse.sort.${value}`) }))}
        value={draft.sort}
        onChange={sort => {
          setWanted(sort)
          if (!needsHome(sort)) onChange({ sort })
        }}
      />
      {needsHome(wanted) && (
        <Section title={t('browse.distance.nearestTo')}>
          <DistrictField
            title={t('browse.distance.home')}
            onChange={near => {
              setWanted(undefined)
              onChange({ near, sort: 'nearest' })
            }}
          />
        </Section>
      )}
    </>
  )
}
