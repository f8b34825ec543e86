import * as code from './code'
import * as help from './help'
import * as memberData from './member-data'
import * as privacy from './privacy'
import * as terms from './terms'

export const en = {
  appName: 'Animal Adoption',
  language: 'English',
  contact: {
    title: 'Contact',
    operator: 'Operator, also responsible for your personal data: {{name}}',
    none: 'The operator of this server has not published a contact address yet.',
  },
  code: code.en,
  help: help.en,
  memberData: memberData.en,
  privacy: privacy.en,
  terms: terms.en,
}

export const ko: typeof en = {
  appName: '동물 입양',
  language: '한국어',
  contact: {
    title: '문의처',
    operator: '운영자 및 개인정보 보호책임자: {{name}}',
    none: '이 서버의 운영자가 아직 문의처를 등록하지 않았습니다.',
  },
  code: code.ko,
  help: help.ko,
  memberData: memberData.ko,
  privacy: privacy.ko,
  terms: terms.ko,
}
