export const en = {
  title: 'Terms of use',
  intro:
    "Animal Adoption is a free service that lists the rescue animals in Korea's shelters. These terms are between you and its operator.",
  sections: [
    {
      title: 'The animals',
      lines: [
        'Records and photos come from the National Animal Protection Information System of the Animal and Plant Quarantine Agency. They can be late or wrong, so call the shelter before you visit.',
        'The operator is not a shelter and arranges no adoptions. Each shelter decides who adopts.',
        'An alert can arrive late or not at all. Do not rely on alerts alone to find a lost pet.',
      ],
    },
    {
      title: 'Your account',
      lines: [
        'You must be {{age}} or older, and use only your own account.',
        'Your nickname must not pose as the operator, a shelter or another person.',
        'You can delete your account in Profile at any time.',
      ],
    },
    {
      title: 'What you must not post',
      lines: [
        'Offers to sell, buy or breed animals, advertising or spam.',
        'Abuse, threats, hate or sexual content, or anything that shows or encourages cruelty to animals.',
        "Other people's personal details, photos that you have no right to use, or anything unlawful.",
      ],
    },
    {
      title: 'When the rules are broken',
      lines: [
        'Objectionable content and abusive members are not tolerated. Report them in the app.',
        'The operator may hide or remove such content and suspend its author. If you think that was a mistake, contact the operator.',
      ],
    },
    {
      title: 'What you post stays yours',
      lines: [
        'You are responsible for your posts and comments. You allow the service to store them, resize their photos and show them to anyone, until you delete them.',
      ],
    },
    {
      title: 'The service',
      lines: [
        'The service may change, pause or end. Korean law governs these terms, and nothing in them limits your rights under it.',
      ],
    },
  ],
}

export const ko: typeof en = {
  title: '이용약관',
  intro:
    '동물 입양은 전국 보호소의 구조 동물을 보여 주는 무료 서비스입니다. 이 약관은 이용자와 운영자 사이에 적용됩니다.',
  sections: [
    {
      title: '동물 정보',
      lines: [
        '동물 정보와 사진은 농림축산검역본부 국가동물보호정보시스템에서 가져옵니다. 늦게 반영되거나 실제와 다를 수 있으니 방문 전에 보호소에 전화로 확인해 주세요.',
        '운영자는 보호소가 아니며 입양을 중개하지 않습니다. 입양 여부는 각 보호소가 결정합니다.',
        '알림은 늦거나 전달되지 않을 수 있습니다. 잃어버린 동물을 찾을 때 알림에만 의존하지 마세요.',
      ],
    },
    {
      title: '계정',
      lines: [
        '만 {{age}}세 이상만 가입할 수 있으며, 본인의 계정만 이용해야 합니다.',
        '운영자, 보호소, 다른 사람을 사칭하는 닉네임은 쓸 수 없습니다.',
        '프로필에서 언제든지 계정을 삭제할 수 있습니다.',
      ],
    },
    {
      title: '올릴 수 없는 내용',
      lines: [
        '동물의 판매, 구매, 교배를 제안하는 글과 광고, 스팸',
        '욕설, 협박, 혐오 표현, 음란물, 동물 학대를 보여 주거나 부추기는 내용',
        '다른 사람의 개인정보, 사용할 권리가 없는 사진, 그 밖에 법을 어기는 내용',
      ],
    },
    {
      title: '약관을 어긴 경우',
      lines: [
        '부적절한 내용과 다른 이용자를 괴롭히는 행위는 허용하지 않습니다. 발견하면 앱에서 신고해 주세요.',
        '운영자는 해당 내용을 숨기거나 삭제하고 작성자의 이용을 정지할 수 있습니다. 이의가 있으면 운영자에게 문의해 주세요.',
      ],
    },
    {
      title: '게시물의 권리',
      lines: [
        '게시물과 댓글의 권리와 책임은 작성자에게 있습니다. 작성자는 이를 삭제할 때까지 서비스가 저장하고, 사진 크기를 조정하고, 공개하는 것을 허락합니다.',
      ],
    },
    {
      title: '서비스 운영',
      lines: [
        '서비스는 변경되거나 중단 또는 종료될 수 있습니다. 이 약관은 대한민국 법을 따르며, 법이 보장하는 이용자의 권리를 제한하지 않습니다.',
      ],
    },
  ],
}
