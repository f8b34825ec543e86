/**
 * What the wishlist promises, in the plainest terms: no revisions, queues, retries or storage.
 * A tap is `{ order, device, noticeNo, addedAt }`, and `addedAt` is null for a removal.
 */
export function createModel(knownAnimals) {
  const lists = new Map()
  const arrived = []
  let order = 0

  const listOf = member => lists.get(member) ?? {}

  /** What the server would say of these animals at this moment. */
  const news = (member, noticeNos = knownAnimals) =>
    noticeNos.map(noticeNo => ({ noticeNo, addedAt: listOf(member)[noticeNo], asOf: order }))

  /** The tap that arrives last wins, unless it, or a later one from its device, came before. */
  function receive(member, taps) {
    order++
    for (const tap of taps) {
      const isOld = arrived.some(
        earlier =>
          earlier.member === member &&
          earlier.device === tap.device &&
          earlier.noticeNo === tap.noticeNo &&
          earlier.order >= tap.order
      )
      arrived.push({ ...tap, member })
      if (isOld || !knownAnimals.includes(tap.noticeNo)) continue
      const { [tap.noticeNo]: since = tap.addedAt, ...others } = listOf(member)
      lists.set(member, tap.addedAt ? { ...others, [tap.noticeNo]: since } : others)
    }
  }

  function addDevice() {
    let heard = new Map()
    const device = {
      member: null,
      /** Taps that no answer has covered, each with its `owner`: a member, or null for the guest. */
      open: [],

      openFor: owner => device.open.filter(tap => tap.owner === owner),

      signIn(member) {
        if (member !== device.member) heard = new Map()
        device.member = member
      },

      tap(noticeNo, addedAt) {
        const owner = device.member
        device.open = device.open.filter(tap => tap.owner !== owner || tap.noticeNo !== noticeNo)
        if (owner || addedAt) device.open.push({ order: ++order, device, owner, noticeNo, addedAt })
      },

      hear(facts) {
        for (const fact of facts) {
          if (fact.asOf >= (heard.get(fact.noticeNo)?.asOf ?? 0)) heard.set(fact.noticeNo, fact)
        }
      },

      /** An answer covers its own taps, and the earlier ones on the same animals. */
      confirm(taps) {
        const isCovered = open =>
          [null, device.member].includes(open.owner) &&
          taps.some(tap => tap.noticeNo === open.noticeNo && tap.order >= open.order)
        device.open = device.open.filter(open => !isCovered(open))
      },

      rollBack(taps) {
        device.open = device.open.filter(open => !taps.includes(open))
      },

      /** Each heart shows the user's latest open tap, or else the newest that was heard of it. */
      hearts() {
        const dates = new Map([...heard.values()].map(fact => [fact.noticeNo, fact.addedAt]))
        for (const { owner, noticeNo, addedAt } of device.open) {
          if (owner && owner !== device.member) continue
          dates.set(noticeNo, addedAt && (heard.get(noticeNo)?.addedAt ?? addedAt))
        }
        return Object.fromEntries([...dates].filter(([, addedAt]) => addedAt))
      },
    }
    return device
  }

  return { listOf, news, receive, addDevice }
}
