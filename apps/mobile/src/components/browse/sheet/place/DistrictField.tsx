import { useMutation } from '@tanstack/react-query'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import MapPin from 'lucide-react-native/icons/map-pin'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { useAtlas, usePlaceName } from '@/hooks/browse/use-regions'
import { useTranslation } from '@/i18n'
import { locateDistrict, type LocateProblem } from '@/lib/browse/locate'
import { spacing } from '@/theme'
import { DistrictPicker } from './DistrictPicker'
import { WithRegions } from './WithRegions'

interface Props {
  /** The picker's. */
  readonly title: string
  readonly code?: string
  readonly onChange: (code: string) => void
}

/** One district, by hand or from the phone's position. Where that fails, the picker opens. */
export function DistrictField({ title, code, onChange }: Props) {
  const { t } = useTranslation()
  const atlas = useAtlas()
  const name = usePlaceName(code)
  const [picker, setPicker] = useState<{ problem?: LocateProblem }>()
  const locating = useMutation({ mutationFn: () => locateDistrict(atlas) })

  const locate = () =>
    locating.mutate(undefined, {
      onSuccess: found => ('code' in found ? onChange(found.code) : setPicker(found)),
    })

  function chooseByHand() {
    // A position that arrives late must not replace the choice.
    locating.reset()
    setPicker({})
  }

  return (
    <WithRegions>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon={MapPin}
          label={name || t('browse.district.choose')}
          onPress={chooseByHand}
          style={styles.button}
        />
        <Button
          variant="quiet"
          icon={LocateFixed}
          label={t('browse.district.locate')}
          busy={locating.isPending}
          onPress={locate}
          style={styles.button}
        />
        {picker && (
          <DistrictPicker
            title={title}
            hint={picker.problem && t(`browse.district.${picker.problem}`)}
            onPick={onChange}
            onClose={() => setPicker(undefined)}
          />
        )}
      </View>
    </WithRegions>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.sm },
})
