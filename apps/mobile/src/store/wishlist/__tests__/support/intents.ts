/**
 * What each heart must end as, going by nothing but the true time of its taps. A heart is left out
 * if a clock changed while one of them waited, or if they lie closer together than a request took to
 * travel: no age can tell of either.
 */
export function latestIntents(arrived) {
  const counted = arrived.filter(tap => !tap.cancelled)
  return [...new Set(counted.map(tap => tap.noticeNo))].flatMap(noticeNo => {
    const taps = counted.filter(tap => tap.noticeNo === noticeNo)
    const latest = taps.reduce((a, b) => ((b.madeAt - a.madeAt || b.order - a.order) > 0 ? b : a))
    const rivals = taps.filter(tap => tap.device !== latest.device)
    const crossed = rivals.some(tap => tap.madeAt + tap.travelMs >= latest.madeAt)
    if (crossed || taps.some(tap => tap.clockChange !== 0)) return []
    return { noticeNo, hearted: latest.addedAt !== null, contested: rivals.length > 0 }
  })
}
