import { anyOf } from './plain-text'

/** Trade that is told of, denied or condemned. */
export const TOLD = anyOf(
  /(분양|판매|매매|교배)[을를은는도이가]? ?(받|되[던었는어]|됐|된|하던|했|금지|반대|사기|불법|아[니닙닌님]|목적|하지|안 ?[해합])/,
  /(분양|판매) ?중(이던|이었|인)|(무료|무상) ?(로 )?분양/,
  /(어디|거기|마트|다이소|쿠팡|코스트코|카페|가게|매장|[샵숍]|병원|약국|편의점|인터넷|온라인)(에서|서|에)[^.!?\n]{0,12}(팔|팝|판매)/,
  /(팔아요|판매해요|분양해요)\?|(한눈|정신|발품)[을만]? ?[팔팝]/,
  // 팝니다 is also "digs".
  /(땅|흙|구멍|구덩이|이불|모래|굴|바닥|소파|침대)[을를만도]? ?([가-힣]{1,3} )?팝니다/,
  /(팝니다|팔아요|(분양|판매)합니다)(['"”]| ?(라는|라고|같은))/,
  /(\b(not|never|was|were|been|saw|found)|n't)\b[^.!?,\n]{0,30}\b(for sale|sell(ing)?)\b/,
  /\b(stop|ban|against|caught|report)\w* (\w+ )?selling\b/
)

/** A sentence with one of these names a cost, a gift or a reward, and no price. */
export const EXPENSE = anyOf(
  /(병원|수술|치료|진료|검사|접종|미용|중성화|입양|사료) ?(비|값)|사례|후원|기부|지원|벌금|들었|나왔|냈|샀|주고|[였었]/,
  /\b(vet|bills?|surgery|reward|donat\w+|raised?|adoption fees?|paid|spent|cost|bought|was|were)\b/
)

/** What owners recommend to each other, price and all. */
export const SUPPLIES = anyOf(
  /간식|사료|츄르|캣[타휠폴]|방석|하네스|목줄|리드줄|장난감|모래|패드|이동장|켄넬|유모차|개모차|옷|급[수식]기|샴푸|영양제|스크래|숨숨집|보험|호텔|유치원/,
  /\b(food|kibble|treat|harness|leash|collar|toy|bed|crate|carrier|stroller|(cat|scratching) (tree|tower|post)|bowl|shampoo|insurance|grooming|daycare)(e?s)?\b/
)

export const OFFER = anyOf(
  /팝니다|(판매|분양) ?(합니다|해요|함(?!니)|할게|해 ?드|드[립려]|중(?!성)|문의|예약|상담|가능)/,
  /(유료|저렴하게|싸게|할인|특가) ?분양|교배 ?(합니다|해 ?드|문의|가능)|분양가[ :]*\d+ ?(만 ?원?|원)?(?![\d가-힣]| [가-힣])|(?<![가-힣])급처(?![치방])/,
  /(\bfor|4) ?sale\b|\bstud (service|fee)|\bat stud\b|\bwts\b/,
  /\b(dm|pm|message|text|call|contact|inbox)( me| us)? (for (the )?pric|to (buy|purchase|order))/
)

export const SELLING = anyOf(
  /팔아요|팔아용|팜(?![가-힣])|팔게요|팔려고|팔고 ?(있|싶)|넘깁니다|넘겨요|양도|(사|사가|구매하|구입하)실 ?분/,
  /(^|[.!?\n] ?|\b(i|we)('m|'re| am| are)? )sell(ing)?\b|\b(want|need|have|looking) to sell\b/,
  /\bbuy (my|our|one of|now|(an?|your)( \w+){1,2} (today|now))\b|\b(deposit (secures|required|to)|taking deposits)|\b(who wants|anyone wants?) to buy\b/
)

/** A dealer's words, which stand in for a price that is not named. */
export const DEALING = anyOf(
  /최저가|전국 ?(배송|탁송)|직분양|급매|매매 ?원[합해]|싸게 ?드[립려]|가격 ?(제시|협의)|분양가 ?(문의|협의|상담)/,
  /\b(open to offers|serious buyers|nationwide delivery|taking reservations)\b/
)

export const TERMS = anyOf(
  /분양|판매|매매|급매|교배|책임비|[예계]약금|마리 ?당|마리에|(마리|각) \d|네고|흥정|직거래|입금|(데려|가져)(가실|가세요)|원에 ?드(려요|립니다)/,
  /\b(each|apiece|per (pup|kitten)\w*|asking|deposits?|offers|buyers|deliver|available|negotiable|obo|ono|ready to (go|leave))\b/,
  /가격|\bpriced?\b/
)

export const PRICE = anyOf(
  /\d ?[십백천만]* ?원|\d ?만(?![가-힣])|[일이삼사오육칠팔구십백][천만] ?원|(분양가|판매가|가격|책임비|마리 ?당)[은는 :]*\d/,
  /[남여]아 ?\d{2,3},? [남여]아 ?\d{2,3}/,
  /[$₩€£] ?\d|\d(k|m| million)? ?(won|krw|usd|dollars|bucks)\b|\d{3}k\b|\d\$|\b(price|asking)[ :]*\d/
)

export const CONTACT = anyOf(
  /01\d[ .-]?\d{3,4}[ .-]?\d{4}|카톡|오픈 ?(채팅|톡)|톡 ?주|디엠|쪽지|문의|연락/,
  /\b(dm|pm me|whatsapp|kakao\w*|telegram|(call|text|message|contact) (me|us))\b/
)

export const ANIMAL = anyOf(
  /강아지|고양이|새끼|토끼|햄스터|[자애모]견|[자모]묘|아깽|냥이|댕댕|퍼피|마리|[남여]아|암컷|수컷|개월|혈통|순종/,
  /[말몰]티|푸들|포메|비숑|치와와|시츄|시바|진[돗도]|리트리버|코기|닥스|스피츠|불독|허스키|콜리|비글|요크|도베르만|사모예드/,
  /랙돌|먼치킨|페르시안|러시안|폴드|[뱅벵]갈|숏헤어|스핑크스|앵무/,
  /\b(pup(py|pie)?|kitt(en|y|ie)|dog|cat|rabbit|bunn(y|ie)|hamster|litter|(fe)?male|purebred|pedigree)s?\b/,
  /\b(malt(ese|ipoo)|poodle|pomeranian|bichon|chihuahua|shiba|jindo|retriever|corgi|bulldog|husky)/,
  /\b(frenchie|yorkie|beagle|collie|dachshund|labrador|samoyed|ragdoll|persian|bengal|sphynx|parrot)/
)

/** An advertisement's heading, which has no verb: 푸들 분양, #강아지판매. */
export const HEADING = new RegExp(
  `(${ANIMAL.source})[가-힣]? ?(가정 ?)?(분양|판매)(?! ?[가-힣])`,
  'u'
)
