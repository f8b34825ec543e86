export const en = {
  title: 'Privacy policy',
  intro:
    'Animal Adoption stores only what it needs to sign you in, keep your wishlist, send your alerts and run the feed. It has no advertising or tracking, and sells nothing about you.',
  stored: 'What is stored with your account',
  sections: [
    {
      title: 'What is kept for a short time',
      lines: [
        'A sign-in that is under way: digests of the code and of the address that it went to, or the random values of a social sign-in.',
        'Counts of requests that limit abuse, by your e-mail address, member number or network address. These are stored only as digests.',
        "Both are gone within three hours. The server's logs hold no e-mail or network address.",
      ],
    },
    {
      title: 'What stays on your device',
      lines: [
        "You can browse without an account. Saved and recent searches, the description of a lost pet, the animals that you have looked at, drafts, and a guest's wishlist and notes are stored only on your device. Deleting your account leaves the searches and animals there.",
        'Your exact position is never sent to the server. A search sends the places, traits and words that you chose, and is stored there only if you make it an alert.',
      ],
    },
    {
      title: 'Who else sees it',
      lines: [
        'Anyone can see your nickname, posts, photos and comments. Other members never see your e-mail address, wishlist, notes, alerts, reports or blocks.',
        'The operator runs the database, and so can read what is stored. A report shows the operator who made it.',
        "The operator's mail service carries the mail that is sent to you.",
        'Kakao, Google or Apple learns that you use this app if you sign in with it.',
        "Apple or Google issues your phone's push token, and so knows that the app is on it. No alert passes through them.",
        "A shelter's map may come from Apple, Google or another map service, which then sees your network address.",
      ],
    },
    {
      title: 'Deleting it',
      lines: [
        'Unless a time is given above, your data is kept until you delete it. Deleting your account in Profile erases all of it at once.',
        'We also undo your link at Kakao or Apple. If that fails, we keep their number and token for up to {{unlinkDays}} days to try again.',
        'A backup that was made earlier holds your data until the operator removes that backup.',
      ],
    },
    {
      title: 'Your rights',
      lines: [
        'In Profile you can download your data, change your nickname, and withdraw your consent by deleting your account. For anything else, contact the operator.',
        'You must be {{age}} or older to have an account. If a younger child has made one, tell the operator.',
        "You can also complain to Korea's Personal Information Infringement Report Center (telephone 118).",
      ],
    },
  ],
}

export const ko: typeof en = {
  title: '개인정보 처리방침',
  intro:
    '동물 입양은 로그인, 관심 동물 보관, 알림 발송, 피드 운영에 꼭 필요한 정보만 저장합니다. 광고나 추적 도구를 쓰지 않으며 개인정보를 판매하지 않습니다.',
  stored: '계정과 함께 저장하는 정보',
  sections: [
    {
      title: '잠시만 보관하는 정보',
      lines: [
        '진행 중인 로그인: 인증 코드와 받는 주소의 해시값, 또는 소셜 로그인에 쓰는 임의의 값',
        '부정 이용을 막기 위한 요청 횟수: 이메일 주소, 회원 번호, IP 주소별로 세며, 이 값들은 해시값으로만 저장합니다.',
        '모두 세 시간 안에 삭제합니다. 서버 로그에는 이메일 주소와 IP 주소를 남기지 않습니다.',
      ],
    },
    {
      title: '기기에만 남는 정보',
      lines: [
        '계정 없이도 동물을 둘러볼 수 있습니다. 저장한 검색 조건과 최근 검색어, 잃어버린 동물의 정보, 살펴본 동물, 작성 중인 글, 로그인 전의 관심 동물과 메모는 기기에만 저장됩니다. 검색 기록과 동물 정보는 계정을 삭제해도 기기에 남습니다.',
        '정확한 위치는 서버로 보내지 않습니다. 검색할 때는 선택한 지역과 특징, 검색어만 보내며, 알림으로 등록하지 않으면 서버에 저장하지 않습니다.',
      ],
    },
    {
      title: '정보를 볼 수 있는 곳',
      lines: [
        '닉네임, 게시물, 사진, 댓글은 누구나 볼 수 있습니다. 이메일 주소, 관심 동물, 메모, 알림, 신고 및 차단 내역은 다른 회원에게 공개하지 않습니다.',
        '운영자는 데이터베이스를 관리하므로 저장된 정보를 볼 수 있으며, 신고를 검토할 때 신고한 회원을 확인합니다.',
        '회원에게 보내는 메일은 운영자가 이용하는 메일 서비스를 거칩니다.',
        '카카오, Google, Apple로 로그인하면 해당 회사가 이 앱을 이용한다는 사실을 알게 됩니다.',
        '푸시 토큰은 Apple이나 Google이 발급하므로 해당 회사가 앱이 설치된 사실을 알게 됩니다. 알림 내용은 이 회사들을 거치지 않습니다.',
        '보호소 지도를 열면 Apple, Google 등 지도를 제공하는 곳에 IP 주소가 전달될 수 있습니다.',
      ],
    },
    {
      title: '보유 기간과 파기',
      lines: [
        '위에 기간을 적지 않은 정보는 회원이 삭제할 때까지 보관합니다. 프로필에서 계정을 삭제하면 모든 정보를 즉시 파기합니다.',
        '카카오, Apple과의 연결도 함께 끊습니다. 연결을 끊지 못하면 다시 시도하기 위해 식별 번호와 토큰을 최대 {{unlinkDays}}일 동안 보관합니다.',
        '이전에 만든 백업에는 운영자가 그 백업을 삭제할 때까지 정보가 남습니다.',
      ],
    },
    {
      title: '이용자의 권리',
      lines: [
        '프로필에서 내 데이터를 내려받거나 닉네임을 고칠 수 있고, 계정을 삭제해 동의를 철회할 수 있습니다. 그 밖의 요청은 운영자에게 문의해 주세요.',
        '만 {{age}}세 이상만 가입할 수 있습니다. 만 {{age}}세 미만 아동이 가입했다면 운영자에게 알려 주세요.',
        '개인정보침해 신고센터(국번 없이 118)에 신고하거나 상담할 수도 있습니다.',
      ],
    },
  ],
}
