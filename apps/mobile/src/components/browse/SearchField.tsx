import { MAX_SEARCH_LENGTH } from '@adoption/shared'
import Search from 'lucide-react-native/icons/search'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import X from 'lucide-react-native/icons/x'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { IconButton } from '@/components/ui/IconButton'
import { Text } from '@/components/ui/Text'
import {
  cardSurface,
  makeStyles,
  radius,
  spacing,
  typography,
  useColors,
  useLargeText,
} from '@/theme'

const PAUSE_MS = 250

interface Props {
  readonly query: string | undefined
  readonly onSearch: (query: string | undefined) => void
  readonly filterCount: number
  readonly onOpenFilters: () => void
}

export function SearchField({ query, onSearch, filterCount, onOpenFilters }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const largeText = useLargeText()
  const colors = useColors()
  const [text, setText] = useState(query ?? '')
  const [focused, setFocused] = useState(false)
  const typed = text.trim() || undefined

  // Reset and the wider searches change the query from outside.
  const [seenQuery, setSeenQuery] = useState(query)
  if (query !== seenQuery) {
    setSeenQuery(query)
    if (query !== typed) setText(query ?? '')
  }

  useEffect(() => {
    if (typed === query) return
    const timer = setTimeout(() => onSearch(typed), typed ? PAUSE_MS : 0)
    return () => clearTimeout(timer)
  }, [typed, query, onSearch])

  return (
    <View style={[styles.bar, focused && styles.focused]}>
      <Icon icon={Search} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={t('browse.search')}
        placeholder={t(largeText ? 'browse.searchHintShort' : 'browse.searchHint')}
        placeholderTextColor={colors.textSecondary}
        value={text}
        onChangeText={setText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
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
          onPress={() => setText('')}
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
