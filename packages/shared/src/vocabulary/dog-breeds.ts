/**
 * Every dog on the provider's list, past and present. The first Korean name is the one shown, and
 * the rest are other spellings and nicknames. Saved searches hold keys made from the English names.
 */
export const DOG_BREEDS = `
  Mixed-breed dog: 믹스견, 잡종견, 똥개, 발바리, 발발이, 시고르자브종, mutt, mongrel

  Jindo: 진도견, 진돗개, 진도개, 진도, Korean Jindo, jindotgae; Sapsali: 삽살개, 삽사리, 삽살, sapsaree
  Pungsan: 풍산견, 풍산개, 풍산; Donggyeongi: 동경견, 동경이; Jeju Dog: 제주개
  Korean Mastiff: 코리안 마스티프; Korean Tri Hound: 코리아 트라이 하운드

  Maltese: 말티즈, 몰티즈, 마르티스, 말티; Bichon Frise: 비숑 프리제, 비숑, bichon, bichon frisé
  Poodle: 푸들; Toy Poodle: 토이 푸들; Miniature Poodle: 미니어쳐 푸들, 미니어처 푸들, 미니 푸들, mini poodle
  Medium Poodle: 미디엄 푸들; Standard Poodle: 스탠다드 푸들, 스탠더드 푸들, 스탠푸
  Pomeranian: 포메라니안, 포메라니언, 포메리안, 포메, pom; Chihuahua: 치와와, chiwawa; Shih Tzu: 시츄, 시추, 시쮸, 시쥬
  Pekingese: 페키니즈, 페키, peke; Pug: 퍼그; Papillon: 빠삐용, 파피용, 파피욘; Phalene: 팔렌
  Japanese Chin: 재패니즈 친, 제페니즈칭, 제페니스 친; Lhasa Apso: 라사 압소; Bolognese: 볼로네즈
  Havanese: 허배너스, 하바니즈; Coton de Tulear: 꼬똥 드 뚤레아, 꼬똥 드 툴레아, 코통 드 튈레아르, 꼬똥
  Chinese Crested: 차이니즈 크레스티드 독; Russian Toy: 러시안 토이; Affenpinscher: 아펜핀셔
  Miniature Pinscher: 미니어쳐 핀셔, 미니어처 핀셔, 미니핀, 미니 핀셔, min pin
  Brussels Griffon: 브뤼셀 그리펀; Belgian Griffon: 그리펀 벨지언; Schipperke: 스키퍼키; Cockapoo: 코카 푸

  Spitz: 스피츠; Japanese Spitz: 재패니즈 스피츠; Klein Spitz: 클라인 스피츠; Mittel Spitz: 미텔 스피츠
  Shiba Inu: 시바, 시바견, 시바 이누, shiba; Akita: 아키다, 아키타, 아키타 이누, akita inu
  American Akita: 아메리칸 아키다; Shikoku: 시코쿠; Kishu: 키슈, 기슈; Kai Ken: 카이훗, 카이견
  Chow Chow: 차우차우, chow; Shar Pei: 샤페이; Keeshond: 키스 훈드, 케이스혼트; Samoyed: 사모예드
  Siberian Husky: 시베리안 허스키, 시베리아 허스키, 허스키, husky; Basenji: 바센지
  Alaskan Malamute: 알라스칸 말라뮤트, 알래스칸 맬러뮤트, 말라뮤트, malamute
  American Eskimo Dog: 아메리칸 에스키모; Canadian Eskimo Dog: 케나디언 에스키모 독
  Laika: 라이카; Siberian Laika: 시베리안 라이카; Yakutian Laika: 유쿠시안 라이카, 야쿠티안 라이카
  West Siberian Laika: 웨스트 시베리언 라이카; East Siberian Laika: 이스트 시베리언 라이카
  Karelian Bear Dog: 카레리안 베어독; Thai Ridgeback: 타이 리지벡 독, 타이 리지백
  Wolfdog: 울프독, 늑대개; Czechoslovakian Wolfdog: 체코슬로바이칸 울프독

  Retriever: 리트리버, 레트리버; Golden Retriever: 골든 리트리버, 골든 레트리버, 골리, 골댕이
  Labrador Retriever: 라브라도 리트리버, 래브라도 리트리버, 래브라도 레트리버, 라브라도, 래브라도, labrador, lab
  Flat-Coated Retriever: 플랫 코티드 리트리버; White Retriever: 화이트 리트리버
  Spaniel: 스파니엘, 스패니얼; Cocker Spaniel: 코카 스파니엘, 코커 스패니얼, 코커 스파니엘, 코카, 코커, cocker
  American Cocker Spaniel: 아메리칸 코카 스파니엘; English Cocker Spaniel: 잉글리쉬 코카 스파니엘
  English Springer Spaniel: 잉글리쉬 스프링거 스파니엘; Welsh Springer Spaniel: 웰시 스프링어 스패니얼
  Cavalier King Charles Spaniel: 캐벌리어 킹 찰스 스파니엘, 카발리에, 킹 찰스
  Brittany Spaniel: 브리타니 스파니엘; French Brittany: 프렌치 브리타니
  Pointer: 포인터; English Pointer: 잉글리쉬 포인터; German Pointer: 저먼 포인터
  German Shorthaired Pointer: 저먼 쇼트헤어드 포인터; German Wirehaired Pointer: 저먼 와이어헤어드 포인터
  Setter: 세터; English Setter: 잉글리쉬 세터; Gordon Setter: 고든 세터; Irish Setter: 아이리쉬 세터
  Irish Red and White Setter: 아이리쉬 레드 앤 화이트 세터; Vizsla: 비즐라; Weimaraner: 와이마라너, 바이마라너
  Lagotto Romagnolo: 라고토 로마그놀로; Portuguese Water Dog: 포르투갈 워터 도그

  Welsh Corgi: 웰시 코기, 웰시코기, 코기, corgi; Cardigan Welsh Corgi: 웰시 코기 카디건
  Pembroke Welsh Corgi: 웰시 코기 펨브로크; Collie: 콜리; Border Collie: 보더 콜리
  Bearded Collie: 비어디드 콜리; Rough Collie: 러프 콜리; Smooth Collie: 스무스 콜리
  Shetland Sheepdog: 셔틀랜드 쉽독, 셰틀랜드 시프도그, 셸티, 셀티, 쉘티, sheltie
  Old English Sheepdog: 올드 잉글리쉬 쉽독; Puli: 풀리; Bouvier des Flandres: 부비에 데 플랑드르
  Shepherd: 셰퍼드, 세퍼드, 세퍼트, 쉐퍼드; German Shepherd: 저먼 셰퍼드 독, 저먼 셰퍼드, 독일 셰퍼드, alsatian, gsd
  White Swiss Shepherd: 화이트 스위스 세퍼드; Belgian Shepherd: 벨지안 셰퍼드 독, 벨기에 쉽독
  Belgian Malinois: 마리노이즈, 말리노이즈, 말리누아, 벨지안 셰퍼드 독(마리노이즈)
  Belgian Groenendael: 벨기에 그로넨달, 벨지안 셰퍼드 독(그로넨달)
  Belgian Tervuren: 벨기에 테뷰런, 벨지안 셰퍼드 독(테르뷰렌); Belgian Laekenois: 벨지안 셰퍼드 독(라케노이즈)
  Australian Shepherd: 오스트랄리안 셰퍼드 독, 오스트레일리안 셰퍼드, aussie
  Australian Cattle Dog: 오스트랄리안 캐틀 독, 오스트레일리안 케틀독, heeler; Australian Kelpie: 오스트레일리안 켈피

  Terrier: 테리어; Yorkshire Terrier: 요크셔 테리어, 요크셔, 요키, yorkie; Silky Terrier: 실키 테리어
  Jack Russell Terrier: 잭 러셀 테리어, 잭 러셀; Parson Russell Terrier: 파슨 러셀 테리어
  Boston Terrier: 보스턴 테리어; Norfolk Terrier: 노퍽 테리어, 노르포크 테리어; Norwich Terrier: 노리치 테리어
  Fox Terrier: 폭스 테리어; Smooth Fox Terrier: 폭스 테리어(스무스)
  Wire Fox Terrier: 와이어 폭스 테리어, 폭스 테리어(와이어); Airedale Terrier: 에어델 테리어, 에어데일 테리어
  Bedlington Terrier: 베들링턴 테리어; Cairn Terrier: 케언 테리어; Dandie Dinmont Terrier: 댄디 딘몬트 테리어
  Kerry Blue Terrier: 케리 블루 테리어; Lakeland Terrier: 레이크랜드 테리어; Rat Terrier: 랫 테리어
  Manchester Terrier: 맨체스터 테리어; Toy Manchester Terrier: 토이 맨체스터 테리어
  Patterdale Terrier: 페터데일 테리어; Scottish Terrier: 스코티쉬 테리어, 스코티시 테리어, scottie
  Sealyham Terrier: 실리햄 테리어; Welsh Terrier: 웰시 테리어; German Hunting Terrier: 저먼 헌팅 테리어
  West Highland White Terrier: 웨스트 하이랜드 화이트 테리어, 웨스티, westie; White Terrier: 화이트 테리어
  Soft-Coated Wheaten Terrier: 아이리쉬 소프트 코티드 휘튼 테리어, 아이리쉬 소프트 코튼 휘튼 테리어
  Black Russian Terrier: 블랙 테리어; Bull Terrier: 불 테리어; Miniature Bull Terrier: 미니어쳐 불 테리어
  Staffordshire Bull Terrier: 스태퍼드셔 불 테리어, 스테포드셔 불 테리어, staffy, staffie
  American Staffordshire Terrier: 아메리칸 스태퍼드셔 테리어, amstaff
  Pit Bull Terrier: 핏불 테리어, 핏불, pit bull; American Pit Bull Terrier: 아메리칸 핏불 테리어
  Schnauzer: 슈나우져, 슈나우저; Miniature Schnauzer: 미니어쳐 슈나우저, 미니어처 슈나우저, 미니 슈나우저
  Giant Schnauzer: 자이언트 슈나우져, 자이언트 슈나우저

  Hound: 하운드; Beagle: 비글; Basset Hound: 바셋 하운드; Plott Hound: 플롯 하운드
  Dachshund: 닥스훈트, 닥스훈드, 닥스, sausage dog, wiener dog, doxie; Standard Dachshund: 스탠다드 닥스훈트
  Miniature Dachshund: 미니어쳐 닥스훈트, 미니 닥스훈트; Rabbit Dachshund: 래빗 닥스훈트, 래빗 닥스훈드
  Greyhound: 그레이 하운드; Italian Greyhound: 이탈리안 그레이 하운드, 이탈리안 그레이하운드, iggy
  Whippet: 휘펫, 휘핏; Afghan Hound: 아프간 하운드; Borzoi: 보르조이; Saluki: 살루키; Sloughi: 슬루기
  Azawakh: 아자와크; Pharaoh Hound: 파라오 하운드; Irish Wolfhound: 아이리쉬 울프 하운드
  Scottish Deerhound: 스코티시 디어하운드; Rhodesian Ridgeback: 로디지안 리즈백, 로디지안 리지백
  French Hound: 시잉프랑세즈; Petit Basset Griffon Vendeen: 프티 바세 그리퐁 방댕; Dalmatian: 달마시안, 달마티안

  Bulldog: 불독, 불도그, 잉글리쉬 불독, english bulldog; American Bulldog: 아메리칸 불독
  French Bulldog: 프렌치 불독, 프렌치 불도그, 프불, frenchie; Old English Bulldog: 올드 잉글리쉬 불독
  American Bully: 아메리칸 불리; Boxer: 복서; Dobermann: 도베르만, 도베르만 핀셔, doberman, doberman pinscher
  Rottweiler: 로트와일러, 롯트와일러, 로트바일러, rottie; Great Dane: 그레이트 덴, 그레이트 데인
  Tosa: 도사, 도사견; Mastiff: 마스티프; Neapolitan Mastiff: 네오폴리탄 마스티프
  Tibetan Mastiff: 티베탄 마스티프, 사자개; Cane Corso: 카네 코르소, 케인 코르소; Canis Panther: 케니스펜더
  Dogo Argentino: 도고 아르젠티노, 도고 아르헨티노; Presa Canario: 프레사 까나리오, 도고 까니리오
  Fila Brasileiro: 필라 브라질레이로, 필라 브라질레오; Saint Bernard: 세인트 버나드, 세인트 버나트, St Bernard
  Bernese Mountain Dog: 버니즈 마운틴 독; Newfoundland: 뉴펀들랜드
  Great Pyrenees: 그레이트 피레니즈, 피레니안 마운틴 독, Pyrenean Mountain Dog
  Anatolian Shepherd: 아나톨리안 셰퍼드; Kangal Shepherd: 캉갈 셰퍼드 독; Ovcharka: 오브차카
  Caucasian Ovcharka: 코카시안 오브차카, 코카시안 셰퍼드 독, Caucasian Shepherd
  Central Asian Ovcharka: 센트럴 아시안 오브차카, 중앙아시안 셰퍼드, Central Asian Shepherd, 알라바이
`

/** The provider's list lacks these, so shelters mostly pick "mixed" and name them in the note. */
export const DOG_CROSSES = `
  Maltipoo: 말티푸; Maltipom: 말티폼; Maltichon: 말티숑; Pomspitz: 폼피츠; Pomsky: 폼스키
  Poochon: 푸숑, 비숑푸; Goldendoodle: 골든두들; Labradoodle: 래브라두들, 라브라두들; Cavapoo: 카바푸
`
