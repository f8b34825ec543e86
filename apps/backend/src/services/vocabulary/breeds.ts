import { foldText } from '@adoption/shared'
import { glossary } from './glossary'

const DOGS_AND_CATS = glossary(`
  Mixed-breed dog: 믹스견; Mixed-breed cat: 믹스묘; Mixed breed: 믹스 잡종 혼종; Other: 기타 기타축종
  Jindo: 진도견 진돗개 진도; Sapsali: 삽살개; Pungsan: 풍산견 풍산개; Donggyeongi: 동경견; Tosa: 도사 도사견
  Akita: 아키다 아키타; Shiba Inu: 시바 시바견; Spitz: 스피츠; Pomspitz: 폼피츠; Chow Chow: 차우차우
  Pomeranian: 포메라니안 포메리안 포메; Samoyed: 사모예드; Alaskan Malamute: 알라스칸말라뮤트 말라뮤트
  Siberian Husky: 시베리안허스키 허스키; Husky mix: 엄마는허스키; Maltese: 말티즈 몰티즈; Maltipoo: 말티푸
  Poodle: 푸들; Toy Poodle: 토이푸들; Miniature Poodle: 미니어쳐푸들; Medium Poodle: 미디엄푸들
  Standard Poodle: 스탠다드푸들; Bichon Frise: 비숑프리제 비숑; Shih Tzu: 시츄 시추; Pekingese: 페키니즈
  Chihuahua: 치와와; Papillon: 빠삐용 파피용; Pug: 퍼그; Japanese Chin: 재패니즈친; Shar Pei: 샤페이
  Golden Retriever: 골든리트리버; Labrador Retriever: 라브라도리트리버 래브라도리트리버; Retriever: 리트리버
  Dachshund: 닥스훈트; Miniature Dachshund: 미니어쳐닥스훈트; Rabbit Dachshund: 래빗닥스훈트
  Miniature Pinscher: 미니어쳐핀셔 미니핀; Dobermann: 도베르만; Rottweiler: 로트와일러; Boxer: 복서
  Schnauzer: 슈나우져 슈나우저; Miniature Schnauzer: 미니어쳐슈나우저; Beagle: 비글; Dalmatian: 달마시안
  Border Collie: 보더콜리; Collie: 콜리; Shetland Sheepdog: 셔틀랜드쉽독; Shepherd: 셰퍼드
  German Shepherd: 저먼셰퍼드독 저먼셰퍼드; Belgian Malinois: 말리노이즈 마리노이즈; Cane Corso: 케인코르소
  Welsh Corgi: 웰시코기; Cardigan Welsh Corgi: 웰시코기카디건; Pembroke Welsh Corgi: 웰시코기펨브로크
  Boston Terrier: 보스턴테리어; Yorkshire Terrier: 요크셔테리어; Jack Russell Terrier: 잭러셀테리어
  Bull Terrier: 불테리어; Pit Bull Terrier: 핏불테리어; Fox Terrier: 폭스테리어; American Bully: 아메리칸불리
  Bulldog: 불독; French Bulldog: 프렌치불독; Greyhound: 그레이하운드; Whippet: 휘펫
  Italian Greyhound: 이탈리안그레이하운드; Cavalier King Charles Spaniel: 캐벌리어킹찰스스파니엘
  Cocker Spaniel: 코카스파니엘; American Cocker Spaniel: 아메리칸코카스파니엘; Pointer: 포인터
  English Setter: 잉글리쉬세터; Great Pyrenees: 그레이트피레니즈; Great Dane: 그레이트덴
  Saint Bernard: 세인트버나드 세인트버나트

  Korean Shorthair: 한국고양이 코숏 코리안숏헤어; Norwegian Forest Cat: 노르웨이숲; Russian Blue: 러시안블루
  Ragdoll: 레그돌 랙돌; British Longhair: 브리티쉬롱헤어 브리티시롱헤어; Siamese: 샴; Bengal: 벵갈 뱅갈
  British Shorthair: 브리티시쇼트헤어 브리티쉬숏헤어; American Shorthair: 아메리칸쇼트헤어 아메리칸숏헤어
  Scottish Fold: 스코티시폴드; Highland Fold: 하일랜드폴드; Persian: 페르시안; Munchkin: 먼치킨
  Chinchilla Persian: 페르시안-페르시안친칠라; Turkish Angora: 터키시앙고라; Abyssinian: 아비시니안
  Maine Coon: 메인쿤; Sphynx: 스핑크스
`)

const OTHER_SPECIES = glossary(`
  Rabbit: 토끼 토까; Hamster: 햄스터; Guinea pig: 기니피그; Hedgehog: 고슴도치; Ferret: 페럿 페릿
  Sugar glider: 슈가글라이더; Fennec fox: 사막여우; Raccoon: 라쿤; Goat: 염소 흑염소; Pig: 돼지 미니피그
  Turtle: 거북 거북이; Red-eared slider: 붉은귀거북; Tortoise: 육지거북; Lizard: 도마뱀; Snake: 뱀
  Chicken: 닭; Duck: 오리; Muscovy duck: 사향오리; Goose: 거위; Quail: 메추리; Pigeon: 비둘기
  Fancy pigeon: 앵무비둘기; Parrot: 앵무새 앵무; Lovebird: 모란앵무; Cockatiel: 왕관앵무
  Budgerigar: 사랑앵무 잉꼬
`)

const BREEDS = new Map([...DOGS_AND_CATS, ...OTHER_SPECIES])

export const isSpecies = (word: string) => OTHER_SPECIES.has(word)

export function breedInEnglish(breed: string) {
  const spelling = foldText(breed).replaceAll(' ', '')
  const [, parent = '', doubt] = /^(.+?)믹스[견묘]?(인듯|추정)?$/.exec(spelling) ?? []
  const mixOf = BREEDS.get(parent)
  return BREEDS.get(spelling) ?? (mixOf ? `${mixOf} mix${doubt ? ' (probably)' : ''}` : null)
}
