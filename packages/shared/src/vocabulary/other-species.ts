/** The provider has no list of these: shelters type them. `Group/Name` puts one inside another. */
export const OTHER_SPECIES = `
  Rabbit: 토끼, 토까, 라이언헤드, 롭이어, bunny; Hamster: 햄스터; Guinea pig: 기니피그, 기니픽, 모르모트
  Hedgehog: 고슴도치; Ferret: 페럿, 페릿, 패럿; Chinchilla: 친칠라; Degu: 데구; Gerbil: 저빌
  Rat: 래트, 랫드; Mouse: 생쥐, 마우스; Squirrel: 다람쥐; Prairie dog: 프레리독
  Sugar glider: 슈가글라이더, 슈가 글라이더; Fennec fox: 사막여우; Raccoon: 라쿤; Meerkat: 미어캣
  Goat: 염소; Sheep: 면양; Deer: 사슴; Pig: 돼지, 미니피그

  Turtle: 거북이, 거북, 터틀, 남생이; Turtle/Red-eared slider: 붉은귀거북, 붉은귀거북이
  Turtle/Cooter: 쿠터; Turtle/Softshell turtle: 자라; Turtle/Tortoise: 육지거북, 육지거북이, 설가타
  Turtle/Snapping turtle: 늑대거북, 늑대거북이, 악어거북
  Lizard: 도마뱀; Lizard/Gecko: 게코, 게코 도마뱀, 도마뱀붙이; Lizard/Iguana: 이구아나
  Lizard/Bearded dragon: 비어디드래곤, 비어디드 드래곤; Lizard/Chameleon: 카멜레온
  Snake: 뱀, 스네이크; Snake/Python: 파이톤, 비단뱀; Frog: 개구리

  Bird: 조류; Bird/Chicken: 닭, 수탉, 암탉, 병아리, 오골계, 청계, hen, rooster; Bird/Duck: 오리
  Bird/Duck/Muscovy duck: 사향오리; Bird/Goose: 거위; Bird/Quail: 메추리, 메추라기; Bird/Turkey: 칠면조
  Bird/Peafowl: 공작, 공작새, peacock; Bird/Pheasant: 꿩, 금계; Bird/Pigeon: 비둘기, dove
  Bird/Pigeon/Fancy pigeon: 앵무비둘기, 공작비둘기; Bird/Canary: 카나리아; Bird/Java sparrow: 문조
  Bird/Finch: 핀치, 십자매, 금화조; Bird/Parrot: 앵무새, 앵무
  Bird/Parrot/Lovebird: 모란앵무, 모란앵무새; Bird/Parrot/Cockatiel: 왕관앵무, 왕관앵무새
  Bird/Parrot/Budgerigar: 사랑앵무, 사랑앵무새, 잉꼬, budgie, parakeet
  Bird/Parrot/Conure: 코뉴어, 코뉴어앵무, 코뉴어앵무새; Bird/Parrot/Quaker parrot: 퀘이커, 퀘이커앵무, 퀘이커앵무새
`
