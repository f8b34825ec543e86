import { useTranslation } from '@/i18n'

/** Gives several choices in a few words: "Maltese +2". */
export function useSummary() {
  const { t } = useTranslation()
  return ([first, ...others]: string[]) =>
    others.length > 0 ? t('browse.andMore', { first, count: others.length }) : first
}
