/** Pronunciations that the American dictionary lacks and that spelling does not give. */
export const EXTRA_PRONUNCIATIONS: Readonly<Record<string, readonly string[]>> = {
  // Reduced forms of connected speech
  and: ['AH N'],
  of: ['AH'],
  hundred: ['HH AH N D R AH D'],
  // British forms
  banana: ['B AH N AA N AH'],
  bananas: ['B AH N AA N AH Z'],
  basil: ['B AE Z AH L'],
  half: ['HH AA F'],
  oregano: ['AO R IH G AA N OW'],
  pasta: ['P AE S T AH'],
  yogurt: ['Y AA G AH T'],
};
