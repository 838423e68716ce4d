import type { BookStyle } from "@meetup/backup";

/** The app's own style has real dates and faces. */
export const PLAIN_BOOK: BookStyle = {
  language: "en",
  title: (name) => `The diary of ${name}`,
  totals: (meetups, friends) => `${meetups} meetups, ${friends} friends`,
  meetupCount: (count) => `${count} meetups`,
  madeOn: (day) => day,
  years: "Years",
  friends: "Friends",
  friendRemoved: "Friend removed",
  birthday: "Birthday",
  dayOfYear: (day) => day,
  photo: (index, count) => `Photo ${index + 1} of ${count}`,
  purposeName: ({ label }) => label,
  untitled: ({ label }) => label,
  headings: {
    date: "Date",
    time: "Time",
    friends: "Friends",
    place: "Place",
    purpose: "Purpose",
    memo: "Memo",
  },
  month: (month) => month,
  weekday: () => "Day",
  time: (time) => time.slice(11),
  drawFace: () => '<circle cx="24" cy="24" r="20"/>',
  hat: '<path d="M26 7L39-9l3 21z"/>',
  cake: '<path d="M5 23h38v22H5z"/>',
};
