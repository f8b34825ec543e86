import { setTimeout as sleep } from 'node:timers/promises'
import { api, type SyncCounts, type SyncRun } from '@adoption/shared'
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict'
import { callAsOperator } from './operator-client'
import { printable } from './printable'

const POLL_MS = 1000

const when = (instant: string) =>
  `${instant} (${formatDistanceToNowStrict(instant, { addSuffix: true })})`

const countsOf = ({ read, added, updated, statusChanged, malformed, calls }: SyncCounts) =>
  `${read} read, ${added} added, ${updated} updated, ${statusChanged} changed status, ` +
  `${malformed} malformed, in ${calls} calls`

const printRow = (label: string, text: string) => console.log(label.padEnd(16) + printable(text))

function printRun(label: string, run: SyncRun) {
  printRow(label, `${when(run.finishedAt)}, ${run.scope}`)
  printRow('Records', countsOf(run))
  for (const warning of run.warnings) printRow('Warning', warning)
}

export async function showStatus({ json }: { json?: boolean }) {
  const status = await callAsOperator(api.getStatus, {})
  const { lastGood, failure, progress, callsToday } = status
  if (failure) process.exitCode = 1
  if (json) return console.log(JSON.stringify(status, null, 2))

  if (lastGood) printRun('Last good sync', lastGood)
  else printRow('Last good sync', 'none yet')
  if (failure) printRow('Failed', `${when(failure.at)}: ${failure.cause}`)
  if (progress) printRow('Running now', countsOf(progress))
  printRow('Calls today', String(callsToday))
}

async function showProgress(signal: AbortSignal) {
  let shown = ''
  for (;;) {
    await sleep(POLL_MS, undefined, { signal })
    const { progress } = await callAsOperator(api.getStatus, {})
    const line = progress ? countsOf(progress) : 'Waiting for its turn'
    if (line !== shown && !signal.aborted) console.error(line)
    shown = line
  }
}

export async function sync() {
  const done = new AbortController()
  // The sync's own answer tells of a failure.
  showProgress(done.signal).catch(() => {})
  printRun('Finished', await callAsOperator(api.runSync, {}).finally(() => done.abort()))
}
