import type { Fields } from '../format/rows'

const STEPS = [
  {
    adptnTitle: '입양 절차 안내',
    adptnTxt:
      '1. 전화로 방문 날짜를 잡아 주세요.\r\n2. 센터에서 동물을 만나고 상담을 받습니다.\r\n3. 온라인 입양 교육을 듣고 신청서를 냅니다.\r\n4. 동물 등록을 마치면 함께 집으로 갑니다.',
    adptnConditionLimitTxt: '만 19세 이상\r\n함께 사는 가족 모두의 동의\r\n신분증과 이동장 지참',
  },
  {
    adptnTitle: '새 가족을 기다립니다',
    adptnTxt:
      '입양 전에 두 번 방문해 주셔야 합니다. 신청자가 여럿이면 상담 후에 정하며, 2주 동안 임시 보호를 먼저 해 보실 수도 있습니다.',
    adptnConditionLimitTxt: '중성화 수술과 입양 후 6개월간의 안부 연락에 동의하시는 분',
  },
  { adptnTxt: '평일 오후에 예약 후 방문 → 신청서 작성 → 사흘 안에 결과 안내' },
]

/** The few ways in which invented shelters describe their adoptions. The last has lapsed. */
export const adoptionSteps = (year: number): Fields[] =>
  STEPS.map(steps => ({
    ...steps,
    adptnSDate: `${year - 1}0101`,
    adptnEDate: `${steps === STEPS.at(-1) ? year - 1 : year}1231`,
  }))
