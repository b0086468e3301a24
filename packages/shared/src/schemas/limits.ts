/** Sizes that no real use reaches. Input past one is refused; plan allowances are in `rules/plans.ts`. */
export const LIMITS = {
  emailLength: 254,
  passwordMinLength: 8,
  passwordLength: 256,
  nameLength: 120,
  notesLength: 10_000,
  tagLength: 40,
  leakLength: 80,
  scenarioTextLength: 500,
  tagsPerHand: 20,
  actionsPerHand: 200,
  chips: 1_000_000_000_000,
  players: 1_000_000,
  paidPlaces: 2_000,
  otherStacks: 2_000,
  entries: 999,
  editsPerPush: 200,
  pushBytes: 2_000_000,
  recordsPerPull: 500,
  pullCharacters: 1_000_000
} as const;
