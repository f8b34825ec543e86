import { glossary } from '../../../vocabulary/glossary'
import { meaning } from './everyday'

/** What people ask for beyond the tags, and how a note would put it, as patterns without spaces. */
export const NOTE_WORDS = glossary(`
  quiet, 조용한: 조용; smart, clever, intelligent, 똑똑한, 영리한: 똑똑, 영리[하함한해], 영민, 똘똘
  cute, adorable, 귀여운, 귀엽고: 귀[여엽염요]; curious: 호기심; sensitive: 예민
  pretty, beautiful, handsome, 예쁜, 이쁜, 예쁘고, 잘생긴: [예이][쁘쁜쁨뻐], 잘생[긴김겼]
  bark, barking, 짖는, 짖지: 짖는편, 잘짖, 많이짖, 짖음[심있많], 짖음이[심있많]
  trained, 훈련된: 훈련되, 훈련[이잘], 배변[잘가]
  house trained, toilet trained, potty trained, litter trained, housebroken, 배변 훈련: 배변[훈잘가패]
  long hair, long haired, fluffy, 장모, 장모종, 털이 긴: 장모, 털이[긴길풍], 긴털, 복[슬실]
  short haired, 단모, 단모종, 털이 짧은: 단모, 털이짧, 짧은털
  curly: 곱슬; groomed: 미용[됨되한함]; matted: 엉[킴켜킨]; dyed: 염색; odd eyed, odd eye: 오드아이
  tail: 꼬리; short tail, bobtail: 꼬리짧, 꼬리가짧, 짧은꼬리; ear: 귀[가끝에는], [쪽양운은선]귀
  eye: 눈, [좌우양]안, 안구; nose: 코[가끝에는검분갈]; leg: [앞뒷쪽]다리, 다리[가를골부상], [전후]지
  sock: 양말; name tag, id tag: 인식표, 이름표; bell: 방울; scarf, bandana: 스카프
  blind, 실명, 시각 장애: 실명, 시력[소상없], 앞을못, 앞못, 앞이안보; deaf, 청각 장애: 난청, 청력, 귀가안들
  three legs, three legged, tripod, amputee, amputated: 절단, 다리없, 다리가없
  disabled, disability, special needs, 장애: 장애, 기형, 마비, 절단, 실명
  paralysed, paralyzed, paralysis: 마비; broken, broken leg, fracture: 골절, 부러[짐져진]
  limp, limping, lame: 파행, 절뚝, 다리절, 다리를절; wound, wounded: 상처, [교외열]상
  accident, car accident, traffic accident, hit by a car: 교통사고, 사고[로추의], 로드킬
  skin, skin disease, mange: 피부[병질염], 모낭충, 개선충; heartworm: 사상충; parvo: 파보; tick: 진드기
  cataract: 백내장; tumour, tumor: 종양; herpes, cat flu: 허피스, 헤르페스
  thin, skinny, underweight: [야여][윔윈위], 마[름른]; fat, chubby, overweight: 비만, 통통, 뚱뚱
  pregnant: 임신; mother, mum, mom: 어미, 모견, 모묘, 엄마; sibling, littermate: 형제, [남자]매, 동복
  bottle, bottle fed, bottle feeding, bottle baby, unweaned, newborn: 수유, 포유, 젖먹이, 분유, 탯줄
  feral, wild: 들개, 야생; foster, fostered, 임보, 임시 보호: 임보, 임시보호
  surrendered, owner surrender: 소유권포기, 사육포기; ear tipped: tnr, 귀[컷커]팅
`).flatMap(({ name, spellings }) => meaning(name, { text: spellings }))
