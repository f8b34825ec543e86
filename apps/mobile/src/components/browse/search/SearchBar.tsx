import { MAX_SEARCH_LENGTH } from '@adoption/shared'
import Search from 'lucide-react-native/icons/search'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { TextInput, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n'
import {
  cardSurface,
  makeStyles,
  radius,
  spacing,
  typography,
  useColors,
  useLargeText,
} from '@/theme'

interface Props {
  readonly text: string
  readonly onType: (text: string) => void
  readonly onFocus: () => void
  readonly onSubmit: () => void
  readonly filterCount: number
  readonly onOpenFilters: () => void
}

export function SearchBar({ text, onType, filterCount, onOpenFilters, ...input }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const largeText = useLargeText()
  const colors = useColors()
  const [focused, setFocused] = useState(false)

  return (
    <View style={[styles.bar, focused && styles.focused]}>
      <Icon icon={Search} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={t('browse.search')}
        placeholder={t(largeText ? 'browse.searchHintShort' : 'browse.searchHint')}
        placeholderTextColor={colors.textSecondary}
        value={text}
        onChangeText={onType}
        onFocus={() => {
          setFocused(true)
          input.onFocus()
        }}
        onBlur={() => setFocused(false)}
        onSubmitEditing={input.onSubmit}
        maxLength={MAX_SEARCH_LENGTH}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon={X}
          color="textSecondary"
          label={t('browse.clearSearch')}
          onPress={() => onType('')}
        />
      )}
      <View>
        <IconButton
          icon={SlidersHorizontal}
          label={
            filterCount ? t('browse.filtersActive', { count: filterCount }) : t('browse.filters')
          }
          onPress={onOpenFilters}
        />
        {filterCount > 0 && (
          <View aria-hidden style={styles.count}>
            <Text variant="captionStrong" color="onBrand">
              {filterCount}
            </Text>
          </View>
        )}
      </View>
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  bar: {
    ...cardSurface(colors),
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.control,
  },
  focused: { borderColor: colors.brandText, boxShadow: `0 0 0 1px ${colors.brandText}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: spacing.sm,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The whole bar shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  count: {
    position: 'absolute',
    // Large text makes it grow away from the icon.
    bottom: 26,
    left: 26,
    alignItems: 'center',
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: colors.brand,
    pointerEvents: 'none',
  },
}))
