/**
 * What the wishlist promises, in the plainest terms: no revisions, queues, retries or storage, and
 * no device's idea of the time. A tap is `{ order, device, noticeNo, addedAt, madeAt }`, and
 * `addedAt` is null for a removal. Its `run` is the unanswered taps that it follows on.
 */
export function createModel(knownAnimals, time) {
  const lists = new Map()
  const arrived = []
  let order = 0

  const listOf = member => lists.get(member) ?? {}
  const arrivedFor = member => arrived.filter(tap => tap.member === member)

  /** What the server would say of these animals at this moment. */
  const news = (member, noticeNos = knownAnimals) =>
    noticeNos.map(noticeNo => ({ noticeNo, addedAt: listOf(member)[noticeNo], asOf: order }))

  /** The tap that seems latest wins. Its journey, and a change of its clock, shift how it seems. */
  function judge(member, tap) {
    const earlier = arrivedFor(member).filter(each => each.noticeNo === tap.noticeNo)
    const own = earlier.filter(each => each.device === tap.device)
    if (own.some(each => each.order >= tap.order)) return false

    const [first] = tap.run
    const takesBack = first && !first.merges && !first.addedAt !== !tap.addedAt
    const cancelled = takesBack && !own.some(each => each.order >= first.order)
    const travelMs = time.now - tap.sentAt
    const seemsAt = Math.min(time.now, tap.madeAt + travelMs - tap.clockChange)
    const last = earlier.findLast(each => each.wins)
    const wins = !cancelled && (!last || last.device === tap.device || seemsAt >= last.countsAt)
    const countsAt = Math.max(seemsAt, last?.countsAt ?? 0)
    arrived.push({ ...tap, member, cancelled, travelMs, wins, countsAt })
    return wins
  }

  function receive(member, taps) {
    order++
    for (const tap of taps) {
      if (!knownAnimals.includes(tap.noticeNo) || !judge(member, tap)) continue
      // The server takes no date that lies in its future.
      const [date] = [tap.addedAt, new Date(time.now).toISOString()].sort()
      const { [tap.noticeNo]: since = date, ...others } = listOf(member)
      lists.set(member, tap.addedAt ? { ...others, [tap.noticeNo]: since } : others)
    }
  }

  function addDevice() {
    let heard = new Map()
    const justNow = () => ({ madeAt: time.now, clockShift: device.clockShift })

    /** Returns the tap that it takes the place of. */
    function open(tap) {
      const before = device.open.find(it => it.owner === tap.owner && it.noticeNo === tap.noticeNo)
      device.open = device.open.filter(each => each !== before)
      if (tap.owner || tap.addedAt) device.open.push(tap)
      return before
    }

    const device = {
      member: null,
      /** How far its clock has been moved, in all. */
      clockShift: 0,
      /** Taps that no answer has covered, each with its `owner`: a member, or null for the guest. */
      open: [],

      /** The guest's hearts become the member's, as if tapped now. */
      signIn(member) {
        if (member !== device.member) heard = new Map()
        device.member = member
        if (!member) return
        const ofGuest = device.open.filter(tap => !tap.owner)
        device.open = device.open.filter(tap => tap.owner)
        for (const tap of ofGuest) open({ ...tap, ...justNow(), owner: member, merges: true })
      },

      tap(noticeNo, addedAt) {
        const owner = device.member
        const tap = { order: ++order, device, owner, noticeNo, addedAt, run: [], ...justNow() }
        const before = open(tap)
        if (before) tap.run = [...before.run, before]
      },

      /** The member's open taps that are wanted, as they leave the device. */
      send: isWanted =>
        device.open
          .filter(tap => tap.owner === device.member && isWanted(tap))
          .map(tap => ({
            ...tap,
            sentAt: time.now,
            clockChange: device.clockShift - tap.clockShift,
          })),

      hear(facts) {
        for (const fact of facts) {
          if (fact.asOf >= (heard.get(fact.noticeNo)?.asOf ?? 0)) heard.set(fact.noticeNo, fact)
        }
      },

      /** An answer closes its own taps, be it a yes or a no. */
      close(taps) {
        device.open = device.open.filter(each => !taps.some(tap => tap.order === each.order))
      },

      /** Each heart shows the user's latest open tap, or else the newest that was heard of it. */
      hearts() {
        const dates = new Map([...heard.values()].map(fact => [fact.noticeNo, fact.addedAt]))
        for (const { owner, noticeNo, addedAt } of device.open) {
          if (owner !== device.member) continue
          dates.set(noticeNo, addedAt && (heard.get(noticeNo)?.addedAt ?? addedAt))
        }
        return Object.fromEntries([...dates].filter(([, addedAt]) => addedAt))
      },
    }
    return device
  }

  return { listOf, arrivedFor, news, receive, addDevice }
}
