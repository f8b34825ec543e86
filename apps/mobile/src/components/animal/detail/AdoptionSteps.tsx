import { adoptionStepsOn, type Animal } from '@adoption/shared'
import ListChecks from 'lucide-react-native/icons/list-checks'
import { View } from 'react-native'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { useShelterDay } from '@/hooks/shelter/use-shelter-day'
import { useTranslation } from '@/i18n'

/** The shelter's own steps and conditions, as it wrote them. */
export function AdoptionSteps({ animal }: { readonly animal: Animal }) {
  const { t } = useTranslation()
  const steps = adoptionStepsOn(animal, useShelterDay())
  if (!steps) return null

  const part = (heading: string, text: string) => (
    <View>
      {heading ? <Text variant="bodyStrong">{heading}</Text> : null}
      <Text selectable accessibilityLanguage="ko">
        {text}
      </Text>
    </View>
  )

  return (
    <Card title={t('detail.steps.title')} icon={ListChecks}>
      {steps.title || steps.text ? part(steps.title, steps.text) : null}
      {steps.conditions ? part(t('detail.steps.conditions'), steps.conditions) : null}
    </Card>
  )
}
