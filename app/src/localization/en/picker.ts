export const picker = {
  somethingElse: 'Something else…',
  useTyped: 'Pick what I typed',
  common: {
    tacos: 'Tacos',
    pizza: 'Pizza',
    pasta: 'Pasta',
    curry: 'Curry',
    sushi: 'Sushi',
    burgers: 'Burgers',
  },
} as const;
