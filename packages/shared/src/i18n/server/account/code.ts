export const en = {
  subject: '{{code}} is your sign-in code',
  enter: 'Enter this code in Animal Adoption to sign in: {{code}}',
  limit: 'It works once, for {{minutes}} minutes. If you did not ask for it, ignore this e-mail.',
}

export const ko: typeof en = {
  subject: '로그인 인증 코드 {{code}}',
  enter: '동물 입양 앱에 이 코드를 입력하면 로그인됩니다: {{code}}',
  limit: '{{minutes}}분 동안 한 번만 쓸 수 있습니다. 요청하신 적이 없다면 이 메일은 무시해 주세요.',
}
