import { Argument, Command, Option } from 'commander'
import { FAULT_KINDS, FAULT_TARGETS, KINDS, PROCESS_STATES } from '../format/choices'
import { CONTROL_PATH } from './path'

/** Where the demo's stand-in listens, and where the command looks for it. */
export const DEMO_STAND_IN_PORT = 3900

interface Reply {
  noticeNo?: string
  kindFullNm?: string
  orgNm?: string
  error?: { message: string }
}

async function post(command: Command, action: string, body: object) {
  const { url } = command.optsWithGlobals<{ url: string }>()
  const reply = await fetch(`${url.replace(/\/$/, '')}${CONTROL_PATH}/${action}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(10_000),
  })
    .then(response => response.json() as Promise<Reply>)
    .catch(() => command.error(`No stand-in answers at ${url}. Start the demo, or pass --url.`))
  return reply.error ? command.error(reply.error.message) : reply
}

const say = (line: string) => void process.stdout.write(`${line}\n`)

export function standInCommand() {
  const standIn = new Command('stand-in')
    .description('change the sample data of a running demo')
    .addOption(
      new Option('--url <url>', "the stand-in's address")
        .env('STAND_IN_URL')
        .default(`http://127.0.0.1:${DEMO_STAND_IN_PORT}`)
    )
    .configureHelp({ showGlobalOptions: true })

  standIn
    .command('insert')
    .description('register a new animal, found today')
    .addOption(new Option('--kind <kind>', 'its kind').choices(Object.keys(KINDS)).default('dog'))
    .option('--region <name>', 'its province and district, in Korean', '서울특별시 강남구')
    .option('--breed <name>', 'its breed, in Korean')
    .option('--photos <count>', 'how many photos it has, from 0 to 8', Number)
    .option('--notice-end <date>', 'the last day of its notice, as YYYY-MM-DD')
    .action(async (animal: object, command: Command) => {
      const { noticeNo, kindFullNm, orgNm } = await post(command, 'insert', animal)
      say(`Inserted ${noticeNo}: ${kindFullNm} in ${orgNm}`)
    })

  const forAnimal = (name: string, description: string) =>
    standIn
      .command(name)
      .description(description)
      .argument('<notice-number>', 'as its detail screen shows it')

  forAnimal('status', "change an animal's status")
    .addArgument(new Argument('<status>', 'its new status').choices(Object.keys(PROCESS_STATES)))
    .action(async (noticeNo: string, status: string, _options: object, command: Command) => {
      await post(command, 'status', { noticeNo, status })
      say(`${noticeNo} is now marked ${status}`)
    })

  forAnimal('notice-end', "extend or shorten an animal's notice")
    .argument('<date>', 'its new last day, as YYYY-MM-DD')
    .action(async (noticeNo: string, end: string, _options: object, command: Command) => {
      await post(command, 'notice-end', { noticeNo, end })
      say(`The notice of ${noticeNo} now ends on ${end}`)
    })

  forAnimal('photos', "replace an animal's photos")
    .option('--count <photos>', 'how many new ones (default: as many as go)', Number)
    .option('--keep <photos>', 'keep this many of its last photos', Number)
    .option('--dead', 'give the new ones addresses that answer 404')
    .action(async (noticeNo: string, change: object, command: Command) => {
      await post(command, 'photos', { noticeNo, ...change })
      say(`Replaced the photos of ${noticeNo}`)
    })

  forAnimal('withdraw', "take an animal's record off the national list").action(
    async (noticeNo: string, _options: object, command: Command) => {
      await post(command, 'withdraw', { noticeNo })
      say(`${noticeNo} is no longer listed`)
    }
  )

  forAnimal('restore', 'bring a withdrawn record back').action(
    async (noticeNo: string, _options: object, command: Command) => {
      await post(command, 'restore', { noticeNo })
      say(`${noticeNo} is listed again`)
    }
  )

  standIn
    .command('fault')
    .description('make the provider slow or failing, or mend it with "none"')
    .addArgument(new Argument('<kind>', 'what goes wrong').choices([...FAULT_KINDS, 'none']))
    .addOption(new Option('--target <calls>', 'by default, all but photos').choices(FAULT_TARGETS))
    .option('--delay-ms <ms>', 'how long "slow" waits (default: 8000)', Number)
    .option('--after <calls>', 'let this many calls succeed first', Number)
    .option('--times <calls>', 'recover after this many calls', Number)
    .action(async (kind: string, options: object, command: Command) => {
      await post(command, 'fault', { fault: kind === 'none' ? null : { kind, ...options } })
      say(kind === 'none' ? 'The provider works again' : `The provider's fault is now ${kind}`)
    })

  return standIn
}
