import type { Listed } from '../filter/dimension'
import { memoise } from '../rules/memoise'
import { foldText } from '../rules/text'

const lettersOf = (text: string) => foldText(text).replace(/[^\p{L}\p{N}]/gu, '')
const sheltersLetters = memoise(lettersOf)

/** What shelters write where they know no place, or were handed the animal at their desk. */
const NO_PLACE = /^(미상|불명|없음|모름|기타|(유기)?(동물|견)?(보호소|보호센터|센터))?$/

/** The same for animals of one shelter, day, place and type. Null where the place tells nothing. */
export function companyOf({ shelter, foundDate, foundPlace, kind }: Listed) {
  const place = lettersOf(foundPlace)
  const [name, spot] = [sheltersLetters(shelter.name), place.replace(/(내|안|입소|접수)$/, '')]
  if (NO_PLACE.test(spot) || name.endsWith(spot) || place === sheltersLetters(shelter.address))
    return null
  return [shelter.placeId, foundDate, kind, place].join()
}
