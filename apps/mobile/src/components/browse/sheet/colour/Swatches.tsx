import type { Colour } from '@adoption/shared'
import Check from 'lucide-react-native/icons/check'
import { View } from 'react-native'
import type { ChipGroupProps } from '@/components/ui/ChipGroup'
import { Icon } from '@/components/ui/Icon'
import { Option } from '@/components/ui/Option'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { makeStyles, radius, spacing, TOUCH_TARGET, useLargeText } from '@/theme'
import { Coat } from './Coat'

export function Swatches({ label, hint, choices, chosen, onPress }: ChipGroupProps<string>) {
  const styles = useStyles()
  const largeText = useLargeText()
  return (
    <Section title={label} hint={hint}>
      <View role="group" aria-label={label} style={styles.swatches}>
        {choices.map(({ value, ...choice }) => {
          const isChosen = chosen.includes(value)
          return (
            <Option
              key={value}
              {...choice}
              role="checkbox"
              chosen={isChosen}
              onPress={() => onPress(value)}
              style={[styles.swatch, largeText && styles.wide]}
            >
              <View>
                <View style={[styles.disc, isChosen && styles.ringed]}>
                  <Coat colour={value as Colour} />
                </View>
                {isChosen && (
                  <View style={styles.tick}>
                    <Icon icon={Check} size={14} color="page" />
                  </View>
                )}
              </View>
              <Text variant="caption" color={isChosen ? 'brandText' : 'text'} style={styles.name}>
                {choice.label}
              </Text>
            </Option>
          )
        })}
      </View>
    </Section>
  )
}

const useStyles = makeStyles(colors => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  swatch: {
    alignItems: 'center',
    width: '20%',
    minWidth: 71,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  wide: { width: '50%' },
  disc: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    overflow: 'hidden',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  ringed: { borderWidth: 3, borderColor: colors.brandText },
  tick: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    padding: 2,
    borderRadius: radius.round,
    backgroundColor: colors.brandText,
  },
  name: { maxWidth: '100%', marginTop: spacing.xs, textAlign: 'center' },
}))
