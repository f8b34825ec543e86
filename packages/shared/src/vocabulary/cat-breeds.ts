/** Every cat on the provider's list, and a few that shelters type in. Laid out like the dogs. */
export const CAT_BREEDS = `
  Mixed-breed cat: 믹스묘, 잡종묘, moggy
  Korean Shorthair: 한국 고양이, 코리안 숏헤어, 코리안 쇼트헤어, 코숏, domestic shorthair, korean cat
  American Shorthair: 아메리칸 쇼트헤어, 아메리칸 숏헤어, 아메숏, 아숏; American Curl: 아메리칸 컬
  British Shorthair: 브리티시 쇼트헤어, 브리티시 숏헤어, 브리티쉬 숏헤어, 브숏
  British Longhair: 브리티쉬 롱헤어, 브리티시 롱헤어, 브롱; Exotic Shorthair: 엑조틱 쇼트헤어, 엑조틱, 이그조틱
  Persian: 페르시안, 페르시아; Chinchilla Persian: 페르시안 친칠라, 페르시안-페르시안 친칠라
  Himalayan: 히말라얀; Scottish Fold: 스코티시 폴드, 스코티쉬 폴드; Highland Fold: 하일랜드 폴드, 하이랜드 폴드
  Scottish Straight: 스코티시 스트레이트; Russian Blue: 러시안 블루, 러블; Nebelung: 니벨룽
  Chartreux: 샤트룩스, 샤르트뢰; Siamese: 샴, 샤미즈, 시암; Balinese: 발리네즈; Tonkinese: 통키니즈
  Snowshoe: 스노우 슈; Birman: 버만; Burmese: 버미즈; Bombay: 봄베이; Havana Brown: 하바나 브라운
  Ragdoll: 레그돌, 랙돌, 렉돌, 래그돌; Ragamuffin: 라가머핀, 레그돌-라가머핀; Maine Coon: 메인쿤
  Norwegian Forest Cat: 노르웨이 숲, 노르웨이 숲 고양이, 놀숲, 노숲; Siberian Forest Cat: 시베리안 포레스트
  Turkish Angora: 터키시 앙고라, 터키쉬 앙고라, 터앙; Turkish Van: 터키시 반; Abyssinian: 아비시니안
  Somali: 소말리; Singapura: 싱가퓨라, 싱가푸라; Bengal: 벵갈, 뱅갈, 벵골; Savannah: 사바나캣, 사바나
  Sphynx: 스핑크스, sphinx; Devon Rex: 데본 렉스; Selkirk Rex: 셀커크 렉스; Munchkin: 먼치킨
  Manx: 맹크스; Japanese Bobtail: 재패니즈 밥테일
`
