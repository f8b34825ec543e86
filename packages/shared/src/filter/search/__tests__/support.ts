import { readSearch } from '..'

/** A region's code is its English name, after its province's. */
function province(names, ...districts) {
  const region = (pair, parentCode) => {
    const [name, nameEn] = pair.split(' ')
    const code = parentCode ? `${parentCode}/${nameEn}` : nameEn
    return { code, name, nameEn, parentCode, level: parentCode ? 'district' : 'province' }
  }
  const parent = region(names, null)
  return [parent, ...districts.map(pair => region(pair, parent.code))]
}

export const regions = {
  items: [
    province('서울특별시 Seoul', '중구 Jung-gu', '강서구 Gangseo-gu'),
    province('부산광역시 Busan', '중구 Jung-gu', '서구 Seo-gu', '강서구 Gangseo-gu'),
    province('경기도 Gyeonggi-do', '고양시 Goyang-si', '광주시 Gwangju-si'),
    province('충청북도 Chungcheongbuk-do', '음성군 Eumseong-gun'),
    province('전남광주통합특별시 Jeonnam-Gwangju', '진도군 Jindo-gun'),
  ].flat(),
  former: province('광주광역시 Gwangju', '서구 Seo-gu').map(region => ({
    ...region,
    successors: ['Jeonnam-Gwangju'],
  })),
}

/** Reads a search beside animals whose text is `notes`. */
export const read = (text, notes = '') =>
  readSearch(text, { regions, occurs: word => notes.includes(word) })

/** Whether a search finds an animal, given as its values of each facet and its `text`. */
export function finds(search, { text = '', ...values }) {
  const holds = term =>
    term.text?.some(source => new RegExp(source).test(text)) ||
    Object.keys(values).some(facet =>
      [values[facet]].flat().some(one => term[facet]?.includes(one))
    )
  const { terms, without } = read(search, text)
  return terms.every(holds) && !holds(without)
}
