import { isInCare, type Animal } from '@adoption/shared'
import { PhotoCarousel } from '@/components/gallery/PhotoCarousel'
import { Advice } from '@/components/notice/Advice'
import { NoticeCard } from '@/components/notice/NoticeCard'
import { OpenInApp } from '@/components/sharing/OpenInApp'
import { CallBrief } from '@/components/shelter/call/CallBrief'
import { ShelterCard } from '@/components/shelter/ShelterCard'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { NoteCard } from '@/components/wishlist/notes/NoteCard'
import { useRelated } from '@/hooks/animal/use-related'
import { useOnline } from '@/hooks/network/use-online'
import { useTranslation } from '@/i18n'
import { formatAgo } from '@/i18n/dates'
import { useLargeText } from '@/theme'
import { FoundTogether } from '../related/FoundTogether'
import { SimilarAnimals } from '../related/SimilarAnimals'
import { StaleNotice } from '../StaleNotice'
import { AdoptionSteps } from './AdoptionSteps'
import { AnimalFacts } from './AnimalFacts'
import { DetailLayout } from './DetailLayout'
import { Headline } from './Headline'
import { KeyFacts } from './KeyFacts'
import { ShelterNotes } from './ShelterNotes'

interface Props {
  readonly animal: Animal
  readonly syncedAt: string | null
  readonly onPull: () => Promise<unknown>
}

/** The animal first, then its record, and then where to go from here. */
export function AnimalDetail({ animal, syncedAt, onPull }: Props) {
  const { t, language } = useTranslation()
  const largeText = useLargeText()
  const online = useOnline()
  const related = useRelated(animal)
  const similar = <SimilarAnimals animal={animal} related={related} />
  // A sync that lacks the record has confirmed nothing about it.
  const checkedAt = animal.missingSince ? null : syncedAt

  return (
    <DetailLayout
      onPull={() => Promise.all([onPull(), related.query.refetch()])}
      photos={<PhotoCarousel photos={animal} kind={animal.kind} />}
      lead={
        <>
          <Headline animal={animal} />
          <Advice animal={animal} />
          {isInCare(animal) && (
            <StaleNotice
              syncedAt={online ? syncedAt : (syncedAt ?? animal.updatedAt)}
              always={!online}
            />
          )}
          <ShelterNotes animal={animal} />
          {largeText && (
            <Card>
              <CallBrief animal={animal} />
            </Card>
          )}
        </>
      }
      animal={
        <>
          {!isInCare(animal) && similar}
          <KeyFacts animal={animal} />
          <NoteCard noticeNo={animal.noticeNo} />
          <FoundTogether animal={animal} related={related} />
          <AnimalFacts animal={animal} />
        </>
      }
      adoption={
        <>
          <NoticeCard animal={animal} />
          <AdoptionSteps animal={animal} />
          <ShelterCard animal={animal} />
        </>
      }
    >
      {isInCare(animal) && similar}
      <OpenInApp noticeNo={animal.noticeNo} />
      <Text variant="caption" color="textSecondary">
        {checkedAt && `${t('detail.checked', { ago: formatAgo(checkedAt, language) })} `}
        {t('common.credit')}
      </Text>
    </DetailLayout>
  )
}
