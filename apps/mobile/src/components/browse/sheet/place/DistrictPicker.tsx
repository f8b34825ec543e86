import { placeName, regionName } from '@adoption/shared'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import MapPin from 'lucide-react-native/icons/map-pin'
import { useState } from 'react'
import { View } from 'react-native'
import { ChipGroup } from '@/components/ui/ChipGroup'
import { OptionRow } from '@/components/ui/OptionRow'
import { Text } from '@/components/ui/Text'
import { TextButton } from '@/components/ui/TextButton'
import { useFinder } from '@/hooks/browse/use-finder'
import { useAtlas } from '@/hooks/browse/use-regions'
import { useTranslation } from '@/i18n'
import { codesOf, isDistrict, regionsIn } from '@/lib/browse/regions'
import { MAX_ROWS, PickerSheet } from '../picker/PickerSheet'

interface Props {
  readonly title: string
  readonly hint?: string
  readonly onPick: (code: string) => void
  readonly onClose: () => void
}

/** One district, by its name or through its province. */
export function DistrictPicker({ onPick, ...sheet }: Props) {
  const { t, language } = useTranslation()
  const atlas = useAtlas()
  const { findRegions } = useFinder()
  const [province, setProvince] = useState<string | null>(null)
  const nameOf = (code: string) => placeName(atlas.lineage(code), language)

  function pick(code: string) {
    if (!isDistrict(code, atlas)) return setProvince(code)
    onPick(code)
    sheet.onClose()
  }

  function matches(text: string) {
    const found = findRegions(text).flatMap(code =>
      isDistrict(code, atlas) ? code : codesOf(regionsIn(code, atlas, language))
    )
    if (found.length === 0) return <Text color="textSecondary">{t('browse.picker.none')}</Text>
    return [...new Set(found)]
      .slice(0, MAX_ROWS)
      .map(code => (
        <OptionRow key={code} icon={MapPin} label={nameOf(code)} onPress={() => pick(code)} />
      ))
  }

  const steps = (
    <>
      {province && (
        <TextButton
          icon={ChevronLeft}
          label={t('browse.district.provinces')}
          onPress={() => setProvince(null)}
        />
      )}
      <ChipGroup
        single
        tiles
        label={province ? nameOf(province) : t('browse.field.province')}
        choices={regionsIn(province, atlas, language).map(region => ({
          value: region.code,
          label: regionName(region, language),
        }))}
        chosen={[]}
        onPress={pick}
      />
    </>
  )

  return (
    <PickerSheet {...sheet} searchLabel={t('facets.region.search')}>
      {text => <View>{text ? matches(text) : steps}</View>}
    </PickerSheet>
  )
}
