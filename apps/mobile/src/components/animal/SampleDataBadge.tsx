import FlaskConical from 'lucide-react-native/icons/flask-conical'
import { Badge } from '@/components/ui/Badge'
import { useAbout } from '@/hooks/network/use-about'
import { useTranslation } from '@/i18n'

export function SampleDataBadge() {
  const { t } = useTranslation()
  if (!useAbout()?.sampleData) return null
  return (
    <Badge icon={FlaskConical} label={t('common.sampleData')} fill="highlight" ink="onHighlight" />
  )
}
