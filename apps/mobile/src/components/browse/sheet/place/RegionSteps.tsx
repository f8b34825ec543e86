import { regionName, type Region } from '@adoption/shared'
import { ChipGroup } from '@/components/ui/ChipGroup'
import { ChoiceGroup } from '@/components/ui/ChoiceGroup'
import { Disclosure } from '@/components/ui/Disclosure'
import { countIn } from '@/hooks/browse/use-facet-counts'
import { useAtlas } from '@/hooks/browse/use-regions'
import { useTranslation } from '@/i18n'
import { choosing } from '@/lib/browse/choices'
import { currentRegions, provincesOf, regionsIn, toggleDistrict } from '@/lib/browse/regions'
import type { SectionProps } from '../props'
import { useSummary } from '../use-summary'

export type Level = 'province' | 'district'

interface Props extends SectionProps {
  readonly open: string | undefined
  readonly onOpen: (level: Level | undefined) => void
}

/** A province, then any of its districts. A new province clears all other regions. */
export function RegionSteps({ draft, counts, onChange, open, onOpen }: Props) {
  const { t, language } = useTranslation()
  const atlas = useAtlas()
  const summarise = useSummary()
  const chosen = currentRegions(draft.region, atlas)
  const provinces = provincesOf(chosen, atlas)
  const [province] = provinces
  const districts = chosen.filter(code => !provinces.includes(code))

  const nameOf = (region: Region) => regionName(region, language)
  const choicesIn = (parent: string | null) =>
    regionsIn(parent, atlas, language).map(region => ({
      value: region.code,
      label: nameOf(region),
      count: countIn(counts?.region, region.code),
    }))
  const row = (level: Level, codes: string[], otherwise: string) => ({
    label: t(`browse.field.${level}`),
    summary: summarise(codes.flatMap(code => atlas.find(code) ?? []).map(nameOf)) ?? otherwise,
    open: open === level,
    onToggle: () => onOpen(open === level ? undefined : level),
  })

  return (
    <>
      <Disclosure {...row('province', provinces, t('browse.allRegions'))}>
        <ChoiceGroup
          tiles
          hideLabel
          label={t('browse.field.province')}
          choices={[{ value: undefined, label: t('browse.allRegions') }, ...choicesIn(null)]}
          value={province}
          onChange={code => {
            if (code !== province) onChange({ region: code ? [code] : [] })
            onOpen('district')
          }}
        />
      </Disclosure>
      {province && atlas.districtsOf(province).length > 0 && (
        <Disclosure {...row('district', districts, t('browse.allDistricts'))}>
          <ChipGroup
            tiles
            hideLabel
            label={t('browse.field.district')}
            choices={[
              {
                value: province,
                label: t('browse.allDistricts'),
                count: countIn(counts?.region, province),
              },
              ...choicesIn(province),
            ]}
            chosen={chosen}
            onPress={code => {
              onChange(choosing('region', toggleDistrict(chosen, province, code, atlas)))
              // Most people want one. Whoever opens the row again is choosing several.
              if (chosen.includes(province)) onOpen(undefined)
            }}
          />
        </Disclosure>
      )}
    </>
  )
}
