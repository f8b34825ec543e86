export { localChannel as pushChannel } from './local-channel'
