import { LISTED_ABUSE } from './korean-words'
import { anyOf, closeUp, without } from './plain-text'

const INNOCENT = anyOf(
  // 시 is "when" or "o'clock", and 발 a paw: 산책 시 발 조심, 구조시발견.
  /(?<=[가-힣]{2} |\d ?)시 [발팔]/,
  /\d시발|시발(점|역|택시|견|생|작|열|톱|바닥)/,
  /(아저|아가|날|[가-힣]{2} )씨 ?[발팔]|씨발(톱|바닥|자국)/,
  /병 ?신(고|호|청|속|경|장|부전|세)/,
  /지랄(까|지|발광|견)/,
  // A litter: 우리 개 새끼 낳았어요.
  /새끼(들)?[를을가이]? ?(고양|강아|냥|토끼|낳|출산|[\d한두세네] ?마리)/
)

/** Abuse also within a word, and the abusive uses of words that have innocent ones. */
const ABUSE = anyOf(
  /씨[이1]*[발빨팔]|(?<![가-힣])[아야이]?시+발|시발[놈년새아것]/,
  /[병븅빙]신|지랄|좆|존나|느금마|(?<![가-힣])염병/,
  /ㅅㅂ|ㅆㅂ|ㅂㅅ|ㅈㄹ|ㄱㅅㄲ/,
  /(?<![가-힣])(이런|[이저야아])*개[새세쉐색][끼키기꺄]/,
  /(미친|쌍|썅|개같은|걸레같은) ?(놈|년|새끼)/,
  /(?<![가-힣])(야 ?)?(이|저|그|개|나쁜|멍청한) ?새끼(야|들아)/,
  /(쓰레기|벌레|걸레|거지|개|너) ?같은 ?(놈|년|새끼|인간|소리)|개소리(야|냐| ?하[네지고냐]| ?(마|그만))/,
  /(?<![가-힣])(니|네|너네|느그) ?(애미|에미|애비|에비)/,
  /(^|[.!?\n] ?|(너|넌|좀|입|그냥|저리|당장) )(닥쳐|꺼져)(라|버려| 좀| 제발)?(?! ?[가-힣])/,
  /나가 ?(죽어|뒤져)라?(?![가-힣])|죽어 ?버려라|죽여 ?버린다|자살해라|(?<![가-힣])등신(?!대)/
)

const FILLER = /(?<=[가-힣])[\d@#*^_-]{1,2}(?=[가-힣])/g

export function isAbusiveKorean(plain: string) {
  const text = closeUp(without(INNOCENT, plain))
  return (
    LISTED_ABUSE.test(text) ||
    ABUSE.test(text) ||
    ABUSE.test(without(INNOCENT, text.replace(FILLER, '')))
  )
}
