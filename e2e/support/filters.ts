import { button, field } from './locators'

export const checkbox = (page, name) => page.getByRole('checkbox', { name, exact: true })

export const openFilters = page => button(page, /^Filters/).click()
export const apply = page => button(page, /^Apply/).click()

/** A row of the sheet is named by its label, and then by what is chosen in it. */
export const unfold = (page, label) =>
  button(page.getByRole('dialog'), new RegExp(`^${label}`)).click()

export async function pickDistrict(page, name) {
  await field(page, 'Search regions').fill(name.split(',')[0])
  await button(page, name).click()
}

/** Adds an animal whose shelter lies in the district where it was found. */
export function addLocal(server, { region, fields, ...animal }) {
  const careRegNo = String([...region].reduce((sum, letter) => sum + letter.codePointAt(0), 9e14))
  return server.standIn.insertAnimal({
    kind: 'dog',
    breed: '믹스견',
    ...animal,
    region,
    fields: {
      careRegNo,
      careNm: `${region.split(' ').at(-1)} 쉼터`,
      careAddr: `${region} 쉼터로 1`,
      happenPlace: '공원 앞',
      colorCd: '갈색',
      weight: '12(Kg)',
      age: '2021(년생)',
      specialMark: '.',
      sfeSoci: '',
      sfeHealth: '',
      rfidCd: '',
      ...fields,
    },
  })
}

/** The cards' texts in reading order. The list recycles its rows, so the document's order is not that. */
export const inOrder = cards =>
  cards.evaluateAll(all =>
    all
      .map(card => ({ text: card.textContent, box: card.getBoundingClientRect() }))
      .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
      .map(({ text }) => text)
  )
