declare module 'badwords-ko' {
  export default class Filter {
    options: { list: string[] }
  }
}
