// What people call the things that they do. Every language's words apply at once. Each value is a
// list with commas. Case and accents don't matter.

/** The first seven are the labels of built-in purposes. */
export const MEANINGS = [
  "Meal",
  "Coffee",
  "Drinks",
  "Study",
  "Hobby",
  "Travel",
  "Celebration",
  // It says who was there, and not what they did.
  "company",
  // It would have happened without them.
  "habit",
  // It is what one person is called.
  "relative",
] as const;
export type Meaning = (typeof MEANINGS)[number];

const english: Record<Meaning, string> = {
  Meal: "meal, meals, breakfast, brunch, lunch, dinner, supper, restaurant, eat out, eating out, pizza, sushi, ramen, curry, burgers, tacos, bbq, barbecue, picnic, potluck, 🍽",
  Coffee: "coffee, tea, cafe, cuppa, boba, ☕",
  Drinks:
    "drinks, pub, bar, beer, beers, pint, pints, wine, cocktails, happy hour, night out, 🍻, 🍺, 🍷",
  Study: "study, studying, homework, revision, library, lecture, tutoring",
  Hobby:
    "hobby, hobbies, cinema, movie, movies, film, theatre, theater, concert, gig, museum, gallery, festival, karaoke, quiz, board games, game night, chess, poker, book club, choir, dancing, pottery, hike, hiking, climbing, bouldering, running, cycling, swim, swimming, skiing, surfing, tennis, badminton, football, soccer, basketball, golf, bowling, sport, gym, yoga, walk, gaming",
  Travel: "travel, travelling, traveling, trip, road trip, vacation, weekend away, camping",
  Celebration: "celebration, party, birthday, wedding, anniversary, graduation, housewarming",
  company:
    "friends, friend, family, relatives, parents, kids, colleagues, coworkers, classmates, mates, neighbours, neighbors, people, social, socialising, socializing, date, meetup, hangout, hang out, catch up, catchup, get together",
  habit:
    "work, wfh, school, commute, sleep, nap, relax, rest, tv, movies & tv, reading, podcast, meditation, exercise, shower, cleaning, laundry, chores, shopping, groceries, cook, cooking, homemade, fast food, eat healthy, drink water, no alcohol, no coffee, headache, sick, tired, sunny, clouds, rain, snow",
  relative:
    "mum, mom, mother, dad, father, sister, brother, grandma, grandpa, wife, husband, girlfriend, boyfriend, partner",
};

// A word of two syllables or more is also found inside another, as in 점심약속.
const korean: Record<Meaning, string> = {
  Meal: "식사, 밥, 아침밥, 브런치, 점심, 저녁, 외식, 맛집, 식당, 회식, 삼겹살",
  Coffee: "커피, 카페, 티타임, 디저트",
  Drinks: "술, 술자리, 술집, 음주, 맥주, 소주, 치맥, 와인, 칵테일",
  Study: "공부, 스터디, 과제, 도서관",
  Hobby:
    "취미, 영화, 공연, 전시, 콘서트, 노래방, 보드게임, 게임, 산책, 등산, 클라이밍, 러닝, 자전거, 테니스, 배드민턴, 축구, 농구, 골프, 볼링, 헬스, 요가",
  Travel: "여행, 캠핑, 나들이",
  Celebration: "축하, 파티, 생일, 결혼식, 기념일, 졸업식, 집들이, 잔치, 송년회",
  company: "친구, 가족, 친척, 부모님, 동료, 지인, 데이트, 만남, 약속, 모임",
  habit:
    "일, 출근, 야근, 재택, 학교, 잠, 수면, 숙면, 낮잠, 휴식, 독서, 명상, 운동, 샤워, 청소, 빨래, 쇼핑, 장보기, 요리, 집밥, 패스트푸드, 두통, 맑음, 흐림, 비, 눈",
  relative:
    "엄마, 아빠, 언니, 누나, 오빠, 형, 동생, 할머니, 할아버지, 남편, 아내, 남자친구, 여자친구",
};

const spanish: Record<Meaning, string> = {
  Meal: "comida, comer, desayuno, desayunar, almuerzo, almorzar, cena, cenar, restaurante, tapas, asado, barbacoa",
  Coffee: "cafetería, merienda",
  Drinks: "copa, copas, cañas, cerveza, cervezas, birras, vinos, vermut, tragos, cócteles",
  Study: "estudio, estudiar, deberes, biblioteca",
  Hobby:
    "afición, cine, teatro, concierto, museo, juegos de mesa, ajedrez, baile, paseo, senderismo, escalada, correr, natación, tenis, pádel, fútbol, baloncesto, bolos, deporte, gimnasio",
  Travel: "viaje, viajar, vacaciones, escapada, excursión, acampada",
  Celebration: "celebración, fiesta, cumpleaños, cumple, boda, aniversario, graduación",
  company:
    "amigos, amigas, amigo, amiga, familia, padres, compañeros, colegas, vecinos, cita, quedada, quedar",
  habit:
    "trabajo, teletrabajo, escuela, dormir, sueño, siesta, descanso, leer, lectura, meditación, ejercicio, ducha, limpieza, colada, compras, cocinar, comida rápida, comida casera, comer sano, soleado, nublado, lluvia, nieve",
  relative: "mamá, papá, madre, padre, hermana, hermano, abuela, abuelo, novia, novio, pareja",
};

export const USUAL_WORDS: readonly Record<Meaning, string>[] = [english, korean, spanish];
