import { regionName, type RegionList } from '@adoption/shared'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ChoiceGroup } from '@/components/ui/ChoiceGroup'
import { Disclosure } from '@/components/ui/Disclosure'
import { useLanguage } from '@/i18n'
import { regionPath } from '@/lib/browse/regions'
import { spacing } from '@/theme'

type Code = string | undefined
type Level = 'province' | 'district'

interface Props {
  readonly regions: RegionList
  readonly code: Code
  readonly required?: boolean
  readonly onChange: (code: Code) => void
}

/** A province, then one of its districts. One code holds both, so a new province clears the district. */
export function RegionPicker({ regions, code, required, onChange }: Props) {
  const { t } = useTranslation()
  const language = useLanguage()
  const [open, setOpen] = useState<Level | null>(required && !code ? 'province' : null)
  const [province, district] = regionPath(regions, code)

  function choicesIn(parentCode: string | null) {
    return regions.items
      .filter(region => region.parentCode === parentCode)
      .map(region => ({ value: region.code, label: regionName(region, language) }))
      .sort((a, b) => (a.label < b.label ? -1 : 1))
  }

  function step(level: Level, chosen: { value: Code; label: string }, choices: (typeof chosen)[]) {
    const label = t(`browse.field.${level}`)
    return (
      <Disclosure
        label={label}
        summary={chosen.label}
        open={open === level}
        onToggle={() => setOpen(open === level ? null : level)}
      >
        <ChoiceGroup
          hideLabel
          label={label}
          choices={choices}
          value={chosen.value}
          onChange={value => {
            if (value !== chosen.value) onChange(value)
            setOpen(level === 'province' ? 'district' : null)
          }}
        />
      </Disclosure>
    )
  }

  const nationwide = { value: undefined, label: required ? '' : t('browse.allRegions') }
  const wholeProvince = { value: province?.code, label: t('browse.allDistricts') }
  const districts = province ? choicesIn(province.code) : []
  const asChoice = (region: typeof province) =>
    region && { value: region.code, label: regionName(region, language) }

  return (
    <View style={styles.steps}>
      {step('province', asChoice(province) ?? nationwide, [
        ...(required ? [] : [nationwide]),
        ...choicesIn(null),
      ])}
      {(districts.length > 0 || district) &&
        step('district', asChoice(district) ?? wholeProvince, [wholeProvince, ...districts])}
    </View>
  )
}

const styles = StyleSheet.create({ steps: { gap: spacing.md } })
