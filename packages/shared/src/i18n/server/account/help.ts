export const en = {
  title: 'Help',
  intro:
    'For a question about an animal, call its shelter. For anything about the app, see below or contact the operator.',
  sections: [
    {
      title: 'How do I adopt?',
      lines: [
        "Open the animal and call its shelter with the notice number. You can ask while the notice is still running. Adoption usually opens once the owner's ten days are over.",
      ],
    },
    {
      title: 'What does D-3 mean?',
      lines: [
        'The notice that looks for the owner ends in three days. That is not a euthanasia date, but shelters have little room, so do not wait long.',
      ],
    },
    {
      title: "An animal's details look wrong",
      lines: [
        'Shelters write the records, and the app fetches them about every half hour. Only the shelter can correct one.',
      ],
    },
    {
      title: 'My sign-in code has not come',
      lines: ['Look in your spam folder, then ask for a new code. Only the latest one works.'],
    },
    {
      title: 'I signed in, and my wishlist is empty',
      lines: [
        'E-mail, Kakao, Google and Apple each make an account of their own. Profile shows which one you are using. Sign out, and sign in the way that you did before.',
      ],
    },
    {
      title: 'Alerts come late',
      lines: [
        "While the app is closed, your phone decides when it may check for alerts. Allow notifications and background activity for the app in your phone's settings. If you sign in by e-mail, the Alerts tab can also send them by mail.",
      ],
    },
    {
      title: 'Someone is abusive, or is selling animals',
      lines: [
        'Report the post or comment. The operator reviews it, and its author is not told who reported.',
        "You can also block its author there. You then do not see each other's posts or comments. To undo it, open Blocked members in Profile.",
        'You can delete any comment under your own posts.',
      ],
    },
    {
      title: 'How do I get or delete my data?',
      lines: [
        'Profile has "Download my data" and "Delete account". If the app is still listed among the connected services of your Kakao, Google or Apple account afterwards, remove it there.',
      ],
    },
  ],
}

export const ko: typeof en = {
  title: '도움말',
  intro:
    '동물에 대해 궁금한 점은 보호소에 전화해 주세요. 앱에 대해 궁금한 점은 아래에서 찾아보거나 운영자에게 문의해 주세요.',
  sections: [
    {
      title: '입양은 어떻게 하나요?',
      lines: [
        '동물의 상세 화면에서 보호소에 전화해 공고 번호를 알려 주세요. 공고 중에도 미리 문의할 수 있어요. 보통 보호자를 기다리는 10일이 지나면 입양할 수 있어요.',
      ],
    },
    {
      title: 'D-3은 무슨 뜻인가요?',
      lines: [
        '보호자를 찾는 공고가 3일 뒤에 끝난다는 뜻이에요. 안락사 날짜는 아니지만, 보호소 공간이 부족하니 너무 미루지는 마세요.',
      ],
    },
    {
      title: '동물 정보가 잘못된 것 같아요',
      lines: [
        '정보는 보호소가 등록하고, 앱은 약 30분마다 새로 가져와요. 내용은 해당 보호소만 고칠 수 있어요.',
      ],
    },
    {
      title: '인증 코드가 오지 않아요',
      lines: [
        '스팸 메일함을 확인한 뒤 코드를 다시 받아 보세요. 마지막에 받은 코드만 쓸 수 있어요.',
      ],
    },
    {
      title: '로그인했는데 관심 동물이 없어요',
      lines: [
        '이메일, 카카오, Google, Apple 로그인은 각각 다른 계정이에요. 프로필에서 지금 로그인한 계정을 확인하고, 전에 쓰던 방법으로 다시 로그인해 보세요.',
      ],
    },
    {
      title: '알림이 늦게 와요',
      lines: [
        '앱이 꺼져 있을 때는 휴대폰이 허용하는 때에만 새 알림을 확인할 수 있어요. 휴대폰 설정에서 이 앱의 알림과 백그라운드 활동을 허용해 주세요. 이메일로 로그인했다면 알림 탭에서 메일로도 받을 수 있어요.',
      ],
    },
    {
      title: '욕설이나 동물 판매 글을 봤어요',
      lines: [
        '게시물이나 댓글을 신고해 주세요. 운영자가 검토하고, 누가 신고했는지는 작성자에게 알리지 않아요.',
        '작성자를 차단하면 서로의 게시물과 댓글이 보이지 않아요. 프로필의 ‘차단한 회원’에서 해제할 수 있어요.',
        '내 게시물에 달린 댓글은 직접 삭제할 수 있어요.',
      ],
    },
    {
      title: '내 데이터를 받거나 지우고 싶어요',
      lines: [
        '프로필에서 ‘내 데이터 내려받기’나 ‘계정 삭제’를 누르세요. 삭제한 뒤에도 카카오, Google, Apple 계정의 연결된 서비스에 이 앱이 남아 있다면 그곳에서 연결을 끊어 주세요.',
      ],
    },
  ],
}
