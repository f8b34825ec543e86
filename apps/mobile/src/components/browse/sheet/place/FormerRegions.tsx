import { placeName } from '@adoption/shared'
import { Text } from '@/components/ui/Text'
import { useAtlas } from '@/hooks/browse/use-regions'
import { useTranslation } from '@/i18n'

/** Says why a saved region that was merged or split shows under another name. */
export function FormerRegions({ codes }: { readonly codes: string[] }) {
  const { t, language } = useTranslation()
  const atlas = useAtlas()
  return atlas.list.former
    .filter(former => codes.includes(former.code))
    .map(former => (
      <Text key={former.code} variant="small" color="textSecondary">
        {t('browse.regions.former', {
          former: placeName(atlas.lineage(former.code), language),
          successors: former.successors
            .map(code => placeName(atlas.lineage(code), language))
            .join(' · '),
        })}
      </Text>
    ))
}
