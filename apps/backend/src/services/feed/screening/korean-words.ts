import BadWords from 'badwords-ko'
import { plainText } from './plain-text'

const wordsOf = (list: string) => list.split(',').map(word => word.trim())

/** Listed words that ordinary stories hold: 천사 같은 새끼 고양이, 쓰레기통을 뒤졌어요, 간식을 졸라요. */
const AMBIGUOUS = wordsOf(`
  같은 새끼, 같은새끼, 개 새끼, 개새끼, 개같, 개넷, 개련, 그나물에, 글러 먹, 글러먹, 소추, 눈나, 김여사,
  삼일한, 이기야, 노무, 노무노무, 보라니, 배빵, 로린, 허벌, 까내리, 꺼져요, 로 꺼져, 로꺼져, 다꺼져, 꼬라지,
  꼴랑, 꼴보기, 나쁜 새끼, 느그, 눈새, 닥1, 닥2, 닥전, 닥후, 대가리, 대갈, 더럽네, 덜떨어, 도른, 돌았구만,
  돌았나, 돌았네, 돌앗나, 돌앗네, 뒤져버, 뒤져야, 뒤져야지, 뒤져요, 뒤졌, 뒤지겠, 뒤지길, 뒤진다, 뒤질, 뚝배기,
  뚫린 입, 뚫린입, 머리 텅, 미쳤나, 미쳣네, 미친 새, 미친~, 미친개, 미친색, 미친ㅋ, 꼬추, 세키, 싸개, 빻았,
  빻은, 삐걱, 쉰내, 사새끼, 새끼라, 새끼야, 새키, 쉬발, 쉬버, 쉬이이, 쉬이이이, 슈발, 시바, 시바라지, 시바류,
  시바시바, 시바알, 시바앙, 시발, 십팔, 씹덕, 씹못, 아가리, 애미, 앰, 시녀, 오크, 웅앵, 웅엥, 은년, 은새끼,
  이 새끼, 이새끼, 이따위, 입 털, 입털, 절라, 정병, 젖 같, 조온, 존 나, 존1, 존귀, 존귘, 존똑, 존맛, 존멋, 존버,
  존웃, 존잘, 존잼, 존좋, 졸라, 졸맛, 졸멋, 졸예, 졸웃, 졸잼, 졸좋, 종나, 죽어버려, 죽여 버리고, 죽여버리고,
  쪽발, 쪽본, 쫀 맛, 쫀귀, 쫀맛, 찍찍이, 첫빠, 친 년, 한 년, 한년, 한녀, 친 놈, 후려, 텐덕, 좃, 쫂, 퍄퍄, 펨코,
  개소리, 씹할, 창남, 거지같, 그지같, 그지 같, 극혐, 찌질, 찌질한, 병맛, 쪼다, 망돌, 핑끄, 미틴, 존싫, 졸싫,
  꼴뵈기, 뽄새, 뽄세, 덬, jonna, 쳐-, 자살, ㅉ, ㅁㅊ, ㅂㄹ, ㅂㅊ, ㅅㅋ, 🚬
`)

const patterns = new BadWords().options.list
  .map(word => word.trim())
  .filter(word => !AMBIGUOUS.includes(word))
  .map(word => plainText(word).replace(/[$()*+.?[\\\]^{|}]/g, '\\$&'))

/** A word that starts with any other of badwords-ko's. */
export const LISTED_ABUSE = new RegExp(`(?<!\\p{L})(${patterns.join('|')})`, 'u')
