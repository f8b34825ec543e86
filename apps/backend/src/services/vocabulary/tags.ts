import { tags, type Tag } from '@adoption/shared'
import { oneOf } from './cue'
import { TAG_CUES } from './tag-cues'

const CUES = tags.map(tag => ({ tag, cue: new RegExp(TAG_CUES[tag], 'g') }))

/** What befell its mother or its owner, its vaccines, and what it lacks as a list: 칩, 목줄 없음. */
const NOT_ABOUT_IT = new RegExp(
  oneOf`
    (?:교통_)?사고로_(?:어미|모견|모묘|엄마)
    (?:어미|모견|모묘|엄마|견주|주인|보호자|소유[자주])[^,./|]{0,10}?(?:사망|죽|로드킬|입원|질병|질환|악화)
    접종_\([^)]*\)
    (?<=^|[,./|]_)(?:(?:내장|인식|마이크로)?(?:칩|목줄|목걸이|인식표)[,/]?_){2,3}(?:모두)?~(?:없|x)
    (?:(?:입질|공격성|경계심|짖음)[,/]?_){2,3}(?:모두)?~(?:없|x)
    (?:(?:설사|구토|기침|콧물|외상|골절|피부병)[,/]?_){2,4}(?:모두|증상|등)?~(?:없|x)
  `,
  'g'
)

/** One denial can cover a list: 입질이나 공격성 없음. */
const LISTED_WITH = oneOf`[심성]?_(?:이?나|및|또는|[과와&·])_[가-힣]{1,5}?`
const LEAD_IN = oneOf`~(?:[심성감력함적끼기:(-]|착용|확인|증[상세]|소견|반응|등록|삽입|인식|여부|유무|검사|등)`
const DENIAL = oneOf`
  없 업[음슴] [x×](?![a-z]) 무(?![가-힣]) 미(?:착용|확인|삽입|검출|장착|등록) 음성 불가 아[님니닌] 적[음은고] 부족 완치
  안_[함하해했한됨되돼된보] (?:[하되있많크가먹]|거리|[심강]하|보이|[되하][어고]_있)?[지진치][는도]?_(?:[않못]|안[음고함])
  자국 흔적만 풀[리려림] (?:하?게)_생[김긴겼]
`
const DENIED_AFTER = new RegExp(`${LISTED_WITH}{0,2}${LEAD_IN}{0,3}${oneOf`~`}${DENIAL}`, 'y')
const DENIED_BEFORE = /(?<=(?:^|[^가-힣]|잘)(?:[안덜] ?|[무비미노]))/y

function isAt(pattern: RegExp, note: string, index: number) {
  pattern.lastIndex = index
  return pattern.test(note)
}

function affirms(note: string, cue: RegExp) {
  cue.lastIndex = 0
  for (let found = cue.exec(note); found; found = cue.exec(note)) {
    if (!isAt(DENIED_BEFORE, note, found.index) && !isAt(DENIED_AFTER, note, cue.lastIndex))
      return true
  }
  return false
}

/** The tags that a shelter's notes affirm at least once. */
export function readTags(...notes: string[]): Tag[] {
  const note = notes.join('|').toLowerCase().replace(NOT_ABOUT_IT, '|')
  return CUES.filter(({ cue }) => affirms(note, cue)).map(({ tag }) => tag)
}
