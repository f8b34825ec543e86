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
import { cardSurface, makeStyles, radius, spacing, typography, useColors } from '@/theme'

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
  const colors = useColors()
  const [text, setText] = useState(query ?? '')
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
    <View style={styles.bar}>
      <Icon icon={Search} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={t('browse.search')}
        placeholder={t('browse.searchHint')}
        placeholderTextColor={colors.textSecondary}
        value={text}
        onChangeText={setText}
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
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: spacing.sm,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: colors.brand,
    pointerEvents: 'none',
  },
}))
