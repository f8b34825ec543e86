/** The privacy page's line for each kind of data that the server stores about a member. */
export const en = {
  account:
    'Your account: a random member number, your nickname and language, when you joined and agreed to the terms, since when you are suspended if you are, and your e-mail address if you sign in with one.',
  socialAccounts:
    'A social sign-in: which service it is, the number that it knows you by and, for Kakao and Apple, a token to undo the link when you leave. We ask it for no name, address or photo.',
  sessions:
    'Each sign-in: when it began, and a digest of its key. It ends when you sign out, or after {{sessionDays}} days without use.',
  devices:
    "A signed-in device's push token and whether it runs iOS or Android, if it has registered for alerts.",
  wishlist: 'Your wishlist: the animals that you hearted, and when.',
  wishlistRevision: 'How many times your wishlist has changed, to keep your devices in step.',
  wishlistChanges:
    'Which of your devices last added or removed each heart, and when, so that a late or repeated tap does no harm. A device is known by a random number.',
  wishlistTaps:
    'When you last added or removed each heart, so that your latest tap wins on every device.',
  notes:
    'Your private notes and steps on animals, with when you made them and which of your devices edited them. No other member sees them. Deleting a note erases its words, but not which animal had one.',
  subscriptions:
    'The alerts that you set up, each with its search: the places, traits and words that it looks for.',
  alertPrefs:
    'Your alert settings: whether you want alerts by mail, which have been mailed, and the key of your unsubscribe link.',
  notifications: 'The alerts that you got in the last 90 days, and whether you read them.',
  noticeReminders:
    'Which ending notices you were reminded of in the last 90 days, so that you are told only once.',
  posts:
    'Your posts: their text, the animal that they link to, and when you wrote or edited them. If you edit a reported post, its earlier text and photos are kept until the operator has reviewed it.',
  photos:
    'The photos that you upload, without their location or camera details. One that you do not post is deleted after a day.',
  comments: 'Your comments, and when you wrote them.',
  likes: 'The posts that you liked.',
  reports:
    'The posts and comments that you reported, why and when, for the operator to review. A report of a post that stays up is kept after the review, so that it does not count twice.',
  blocks: 'The members that you blocked, and when. They are not told.',
}

export const ko: typeof en = {
  account:
    '계정: 무작위 회원 번호, 닉네임, 언어, 가입 및 약관 동의 일시, 이용 정지 일시(정지된 경우), 이메일 주소(이메일로 로그인하는 경우)',
  socialAccounts:
    '소셜 로그인: 이용한 서비스, 그 서비스의 회원 식별 번호, 탈퇴할 때 연결을 끊기 위한 토큰(카카오, Apple). 이름, 이메일 주소, 사진은 요청하지 않습니다.',
  sessions:
    '로그인 기록: 로그인한 일시와 로그인 키의 해시값. 로그아웃하거나 {{sessionDays}}일 동안 쓰지 않으면 삭제합니다.',
  devices: '기기: 알림을 받도록 등록한 기기의 푸시 토큰과 운영체제 종류',
  wishlist: '관심 동물: 등록한 동물과 등록 일시',
  wishlistRevision: '관심 동물 변경 횟수: 여러 기기의 목록을 맞추는 데 씁니다.',
  wishlistChanges:
    '관심 동물 변경 기록: 동물별로 마지막에 등록하거나 해제한 기기(무작위 번호)와 일시. 늦게 오거나 중복된 요청을 가려내는 데 씁니다.',
  wishlistTaps: '하트를 마지막으로 누른 일시: 여러 기기에서 가장 최근 선택을 반영하는 데 씁니다.',
  notes:
    '메모: 동물별로 남긴 메모와 진행 단계, 작성 일시, 수정한 기기(무작위 번호). 다른 회원에게 공개하지 않습니다. 메모를 지우면 내용은 삭제되지만, 어느 동물에 메모했는지는 남습니다.',
  subscriptions: '알림 조건: 알림으로 등록한 검색 조건(지역, 동물의 특징, 검색어)',
  alertPrefs: '알림 설정: 알림 및 메일 수신 여부, 메일 발송 기록, 수신 거부 링크의 키',
  notifications: '받은 알림: 최근 90일 동안의 알림과 읽음 여부',
  noticeReminders: '공고 종료 안내 기록: 같은 안내를 두 번 보내지 않도록 90일 동안 보관합니다.',
  posts:
    '게시물: 본문, 연결한 동물, 작성 및 수정 일시. 신고된 게시물을 수정하면 수정 전의 글과 사진을 운영자가 검토할 때까지 보관합니다.',
  photos:
    '올린 사진: 촬영 위치와 카메라 정보는 지우고 저장합니다. 게시하지 않은 사진은 하루 뒤에 삭제합니다.',
  comments: '댓글: 내용과 작성 일시',
  likes: '좋아요: 좋아요를 누른 게시물',
  reports:
    '신고: 신고한 게시물과 댓글, 사유, 일시. 운영자가 검토하는 데 씁니다. 게시물이 유지되면 같은 신고를 두 번 세지 않도록 검토 뒤에도 보관합니다.',
  blocks: '차단: 차단한 회원과 일시. 상대에게는 알리지 않습니다.',
}
