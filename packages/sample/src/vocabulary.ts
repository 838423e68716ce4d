export const FIRST_NAMES = (
  "Mina Joon Ava Theo Émile Noor Sam Yuki Leo Zoe Priya Mateo Hana Omar Ingrid Kofi Lucía Ben " +
  "Aiko Ravi Freya Dara Ines Tomás Wen Maya Idris Clara Niko Sana"
).split(" ");

export interface Occasion {
  purpose: string;
  hours: readonly number[];
  places: readonly string[];
  memos: readonly string[];
}

/** The commonest first. */
export const OCCASIONS: readonly Occasion[] = [
  {
    purpose: "Coffee",
    hours: [8, 10, 11, 15, 16],
    places: ["Corner café", "The little roastery", "Café Lumière", "Bakery on Mill Street"],
    memos: [
      "Meant to stay half an hour. Stayed three.",
      "Talked about moving to the coast, again.",
      "The cardamom buns are back.",
    ],
  },
  {
    purpose: "Meal",
    hours: [12, 13, 19, 20],
    places: ["Noodle bar by the station", "Home", "Night market", "The dumpling place"],
    memos: [
      "Ordered far too much and finished all of it.",
      "Got the soup recipe at last.\nThe secret is a spoon of miso.",
      "First time in months that we were all free.",
    ],
  },
  {
    purpose: "Drinks",
    hours: [18, 20, 21],
    places: ["The Anchor", "Rooftop bar", "Wine cellar"],
    memos: [
      "Came last in the quiz, proudly.",
      "Missed the last train and walked home by the river.",
    ],
  },
  {
    purpose: "Hobby",
    hours: [9, 14, 18],
    places: ["Climbing gym", "Pottery studio", "Board game night"],
    memos: ["Finally finished the blue route.", "Made something that is almost a bowl."],
  },
  {
    purpose: "Study",
    hours: [10, 14, 17],
    places: ["City library", "Language school"],
    memos: ["Two chapters, four biscuits.", "Spoke only Spanish for an hour and survived."],
  },
  {
    purpose: "Celebration",
    hours: [17, 19],
    places: ["Riverside park", "Back garden"],
    memos: [
      "We stayed until the lights on the bridge came on, and promised to do this again before spring.",
      "The cake survived the bus ride.",
    ],
  },
  {
    purpose: "Travel",
    hours: [7, 9],
    places: ["Lighthouse trail", "Old town", "The lake"],
    memos: [
      "Rain all morning, then the best view of the year.",
      "Took the wrong ferry. No regrets.",
    ],
  },
  {
    purpose: "Other",
    hours: [11, 16],
    places: ["", "Flea market"],
    memos: ["Helped carry a sofa up four floors."],
  },
];
