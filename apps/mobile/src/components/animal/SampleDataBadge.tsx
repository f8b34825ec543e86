import FlaskConical from 'lucide-react-native/icons/flask-conical'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/components/ui/Badge'
import { useAbout } from '@/hooks/network/use-about'

export function SampleDataBadge() {
  const { t } = useTranslation()
  if (!useAbout()?.sampleData) return null
  return (
    <Badge icon={FlaskConical} label={t('common.sampleData')} fill="highlight" ink="onHighlight" />
  )
}
