/** Works out each answer once. For a bounded set of words, since nothing is forgotten. */
export function remembered<Answer>(answer: (word: string) => Answer) {
  const answers = new Map<string, Answer>()
  return (word: string) => {
    const known = answers.get(word) ?? answer(word)
    answers.set(word, known)
    return known
  }
}
