import { addDays, koreaDay } from '@adoption/shared'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { newMember, numbersOf, regionCode } from '../../../__tests__/support/alerts'
import { startTestServer } from '../../../__tests__/support/server'

const FIRST_DAY = koreaDay(new Date())
const day = offset => addDays(FIRST_DAY, offset)
const LOOKS = { colorCd: '흰색', weight: '3(Kg)', age: '2020(년생)', specialMark: '순함' }
let server, clock

async function syncAt(offset, time) {
  clock = new Date(`${day(offset)}T${time}+09:00`)
  await server.sync()
}

const admit = animal => server.standIn.insertAnimal({ breed: '푸들', fields: LOOKS, ...animal })

beforeAll(async () => {
  clock = new Date(`${FIRST_DAY}T12:00+09:00`)
  server = await startTestServer({ now: () => clock })
})
afterAll(() => server.close())

describe('newInRegion', () => {
  test('takes new animals in care by region, its districts included, and by kind', async () => {
    const [district, province] = [await newMember(server), await newMember(server)]
    await district.subscribe(await regionCode(server, '서울특별시', '강남구'), 'dog')
    await province.subscribe(await regionCode(server, '서울특별시'), 'all')

    const dog = admit()
    const registeredLate = admit({ foundDate: day(-6) })
    const others = [admit({ kind: 'cat' }), admit({ region: '서울특별시 마포구' })]
    admit({ region: '부산광역시 해운대구' })
    admit({ status: 'adopted' })
    await server.sync()
    await server.sync()

    expect(numbersOf(await district.inbox())).toEqual(numbersOf([dog, registeredLate]))
    expect(numbersOf(await province.inbox())).toEqual(numbersOf([dog, registeredLate, ...others]))
  })

  test("gives overlapping subscriptions one notification, in the member's language", async () => {
    const members = [await newMember(server), await newMember(server, { language: 'ko' })]
    for (const member of members) {
      await member.subscribe(await regionCode(server, '서울특별시'), 'all')
      await member.subscribe(await regionCode(server, '서울특별시'), 'dog')
      await member.subscribe(await regionCode(server, '서울특별시', '강남구'), 'dog')
    }
    const { noticeNo } = admit()
    await server.sync('recent')

    expect(await members[0].inbox()).toMatchObject([
      {
        type: 'newInRegion',
        noticeNo,
        title: 'White Poodle, 3 kg',
        body: expect.stringContaining('New dog in Gangnam-gu, Seoul'),
        read: false,
        animal: { displayNoticeNo: noticeNo, imageUrls: expect.any(Array) },
      },
    ])
    expect(await members[1].inbox()).toMatchObject([
      { title: '흰색 푸들, 3kg', body: '서울특별시 강남구에 새 강아지 공고가 올라왔어요.' },
    ])
  })

  test("keeps a shelter's text as text", async () => {
    const member = await newMember(server, { language: 'ko' })
    await member.subscribe(await regionCode(server, '서울특별시'), 'all')
    const species = [`$1 '); "\\ {a}`, '{{news}} $&', '$t(animal)']
    const animals = species.map(breed => admit({ kind: 'other', breed }))
    await server.sync()
    for (const animal of animals) {
      await member.heart(animal)
      server.standIn.setStatus(animal.noticeNo, 'adopted')
    }
    await server.sync()
    const titles = (await member.inbox()).map(({ title }) => title)
    for (const text of species) expect(titles.filter(title => title.includes(text))).toHaveLength(2)
  })
})

describe('statusChanged', () => {
  test('tells those who watch the animal of each change, and of a death gently', async () => {
    const animal = admit()
    await server.sync()
    const [watcher, muted, other] = [
      await newMember(server),
      await newMember(server),
      await newMember(server),
    ]
    await watcher.heart(animal)
    await muted.heart(animal)
    await muted.call('PATCH', '/alert-prefs', { interestedAlerts: false })

    for (const status of ['adopted', 'protecting', 'released', 'euthanised', 'euthanised']) {
      server.standIn.setStatus(animal.noticeNo, status)
      clock = new Date(clock.getTime() + 60_000)
      await server.sync()
    }

    const inbox = await watcher.inbox()
    expect(inbox.map(({ title }) => title)).toEqual([
      'Sad news: White Poodle, 3 kg',
      'Released: White Poodle, 3 kg',
      'Back in care: White Poodle, 3 kg',
      'Adopted: White Poodle, 3 kg',
    ])
    expect(inbox[0]).toMatchObject({
      type: 'statusChanged',
      body: 'We are sorry. An animal on your wishlist has passed away.',
    })
    expect([await muted.inbox(), await other.inbox()]).toEqual([[], []])
  })
})

describe('a notice whose end has moved', () => {
  const inKorean = offset => day(offset).replace(/.+-0?(\d+)-0?(\d+)/, '$1월 $2일')

  test('is one alert to those who watch it, of a type that the app of 0.1.0 knows', async () => {
    const animal = admit({ noticeEnd: day(9) })
    await syncAt(0, '12:30')
    const [watcher, muted] = [await newMember(server, { language: 'ko' }), await newMember(server)]
    await watcher.heart(animal)
    await muted.heart(animal)
    await muted.call('PATCH', '/alert-prefs', { interestedAlerts: false })

    // The last end is near enough for a reminder, which would say the same again.
    for (const end of [20, 20, 2, 2]) {
      server.standIn.setNoticeEnd(animal.noticeNo, day(end))
      await server.sync()
    }

    const moved = (from, to) => expect.stringMatching(`${inKorean(from)}에서 .*${inKorean(to)}로`)
    expect(await watcher.inbox()).toMatchObject([
      {
        type: 'statusChanged',
        reason: 'noticeShortened',
        title: '공고 단축: 흰색 푸들, 3kg',
        body: moved(20, 2),
      },
      {
        type: 'statusChanged',
        reason: 'noticeExtended',
        title: '공고 연장: 흰색 푸들, 3kg',
        body: moved(9, 20),
      },
    ])
    expect(await muted.inbox()).toEqual([])
  })
})

describe('noticeEnding', () => {
  async function watch(animals, language) {
    const rows = animals.map(admit)
    await server.sync()
    const member = await newMember(server, { language })
    for (const row of rows) await member.heart(row)
    const reminders = async () =>
      (await member.inbox()).filter(({ type }) => type === 'noticeEnding')
    return { rows, member, reminders }
  }

  test("comes once, two days before the end, in Korea's daytime", async () => {
    const { rows, reminders } = await watch([{ noticeEnd: day(3) }])
    for (const [offset, time] of [
      [0, '19:59'],
      [1, '00:00'],
      [1, '08:59'],
    ]) {
      await syncAt(offset, time)
      expect(await reminders()).toEqual([])
    }
    await syncAt(1, '09:00')
    expect(numbersOf(await reminders())).toEqual(numbersOf(rows))
    await syncAt(1, '09:30')
    await syncAt(2, '12:00')
    expect(await reminders()).toHaveLength(1)
  })

  test('comes again before the new end of an extended notice', async () => {
    const { rows, reminders } = await watch([{ noticeEnd: day(2) }])
    await syncAt(0, '09:00')
    await syncAt(2, '19:59')
    server.standIn.updateAnimal(rows[0].noticeNo, { noticeEdt: day(6).replaceAll('-', '') })
    await syncAt(3, '12:00')
    expect(await reminders()).toHaveLength(1)
    await syncAt(4, '09:00')
    await syncAt(6, '19:59')
    expect(await reminders()).toHaveLength(2)
  })

  test('catches up on missed days, but not at night, after the end or for a closed animal', async () => {
    const { rows, reminders } = await watch([6, 7, 5, 7].map(end => ({ noticeEnd: day(end) })))
    server.standIn.setStatus(rows[3].noticeNo, 'adopted')
    await syncAt(5, '20:00')
    expect(await reminders()).toEqual([])
    await syncAt(6, '10:00')
    expect(numbersOf(await reminders())).toEqual(numbersOf(rows.slice(0, 2)))
  })

  test('says that an end is estimated, and obeys the switch', async () => {
    const { rows, reminders } = await watch([{ noticeStart: day(0), noticeEnd: null }], 'ko')
    const muted = await newMember(server)
    await muted.heart(rows[0])
    await muted.call('PATCH', '/alert-prefs', { interestedAlerts: false })
    await syncAt(8, '10:00')

    const [, month, date] = day(10).split('-').map(Number)
    expect(await reminders()).toMatchObject([
      { body: expect.stringContaining(`${month}월 ${date}일(추정)`) },
    ])
    expect(await muted.inbox()).toEqual([])
  })
})
