import { NO_FILTER, type FacetName } from '@adoption/shared'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Disclosure } from '@/components/ui/Disclosure'
import { Text } from '@/components/ui/Text'
import { useFacetCounts } from '@/hooks/browse/use-facet-counts'
import { useTranslation } from '@/i18n'
import { spacing } from '@/theme'
import { FacetSection } from '../FacetSection'
import type { SectionProps } from '../props'

const LOOKS: FacetName[] = ['colour', 'breed', 'size', 'sex']

/** What an owner can say of a pet's looks. */
export function Looks({ draft, onChange }: SectionProps) {
  const { t } = useTranslation()
  const [open, setOpen] = useState(LOOKS.some(name => draft[name].length > 0))
  // The breed's picker starts from the commonest ones.
  const { counts } = useFacetCounts({ ...NO_FILTER, kind: draft.kind })

  return (
    <Disclosure label={t('lost.form.looks')} open={open} onToggle={() => setOpen(!open)}>
      <Text variant="small" color="textSecondary">
        {t('lost.form.looksHint')}
      </Text>
      <View style={styles.looks}>
        {LOOKS.map(name => (
          <FacetSection
            key={name}
            name={name}
            draft={draft}
            counts={name === 'breed' ? counts : undefined}
            onChange={onChange}
          />
        ))}
      </View>
    </Disclosure>
  )
}

const styles = StyleSheet.create({ looks: { gap: spacing.xl } })
