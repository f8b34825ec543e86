import { isInCare, type Animal } from '@adoption/shared'
import { StyleSheet, View } from 'react-native'
import { Advice } from '@/components/notice/Advice'
import { Card } from '@/components/ui/Card'
import { Section } from '@/components/ui/Section'
import { Sheet } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n'
import { spacing, useLargeText } from '@/theme'
import { ContactButtons } from './ContactButtons'
import { OpeningLine } from './OpeningLine'
import { Phrase } from './Phrase'

const QUESTIONS = ['stillThere', 'health', 'temperament', 'visit', 'needs'] as const

interface Props {
  readonly animal: Animal
  readonly onClose: () => void
}

/** It stays open behind the dialler, to be read from during the call. */
export function CallSheet({ animal, onClose }: Props) {
  const { t } = useTranslation()
  const largeText = useLargeText()
  const { shelter, displayNoticeNo } = animal
  const footer = shelter.phone !== null && (
    <View style={styles.footer}>
      {!largeText && <OpeningLine shelter={shelter} />}
      <ContactButtons shelter={shelter} />
    </View>
  )

  return (
    <Sheet title={t('shelter.script.title')} height="92%" footer={footer} onClose={onClose}>
      {!isInCare(animal) && <Advice animal={animal} />}
      <Card>
        <View accessible>
          <Text variant="small" color="textSecondary">
            {t('detail.fact.noticeNo')}
          </Text>
          <Text variant="heading" color="brandText" selectable>
            {displayNoticeNo}
          </Text>
        </View>
        <Phrase name="greeting" number={displayNoticeNo} />
      </Card>
      <Section title={t('shelter.script.ask')}>
        <Card>
          {QUESTIONS.map(name => (
            <Phrase key={name} name={name} />
          ))}
        </Card>
      </Section>
    </Sheet>
  )
}

const styles = StyleSheet.create({ footer: { flex: 1, gap: spacing.sm } })
