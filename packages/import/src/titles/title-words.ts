// The words that tell what an event's title is about. Every language's apply at once. Each value is
// a list with commas, of one or two words each. Case and accents don't matter.

export const CUES = [
  // The names after it were there.
  "with",
  // It carries a list of names on.
  "and",
  // The name after it is only spoken of.
  "about",
  // It ends a list of names.
  "at",
  // The name before it wasn't there.
  "absent",
  // The name after it is a surname.
  "honorific",
  "gathering",
  "call",
  // It makes an errand as a title's first word.
  "task",
  "errand",
  // It is an errand, unless it is done with somebody.
  "shopping",
  "work",
  "cancelled",
  "birthday",
  // Names that are also everyday words.
  "commonWord",
] as const;
export type Cue = (typeof CUES)[number];

const english: Record<Cue, string> = {
  with: "with, w, meet, meeting, met, see, seeing, saw, visit, visiting, hosting",
  and: "and, my, plus, also, too",
  about: "for, to, about, re, from, without, w o",
  at: "at, in, on, of, by, until",
  absent: "can t, cant, cannot, couldn t, won t, isn t, not coming",
  honorific: "dr, doctor, mr, mrs, ms, prof",
  gathering:
    "breakfast, brunch, lunch, dinner, supper, meal, restaurant, pizza, sushi, ramen, curry, bbq, barbecue, picnic, coffee, tea, cafe, drink, drinks, beer, beers, pint, pints, wine, pub, bar, party, wedding, housewarming, reunion, sleepover, playdate, meetup, catch up, catchup, hang out, get together, date night, visits, staying, coming over, comes over, cinema, movie, movies, film, theatre, theater, concert, gig, museum, festival, karaoke, quiz, games, game night, book club, walk, hike, hiking, climbing, swim, tennis, football, golf, bowling, gym, yoga, ☕, 🍻, 🍺, 🍷, 🍽",
  call: "call, calls, phone, zoom, skype, facetime, webex, whatsapp, discord, webinar, online, virtual, video chat, google meet, microsoft teams, ms teams, on teams, teams meeting",
  task: "buy, pay, order, book, reserve, send, post, text, email, message, write, reply, ask, tell, invite, thank, ring, return, collect, feed, water, plan, organise, organize, arrange, confirm, cancel, move, remember, pick up, drop off",
  errand:
    "present, presents, gift, gifts, remind, reminder, todo, owe, owes, reschedule, rearrange, rebook, postpone",
  shopping: "gift shopping, present shopping",
  work: "1 1, 1on1, standup, sync, interview, appraisal",
  cancelled: "cancelled, canceled, postponed, called off",
  birthday: "birthday, birthdays, bday, b day, 🎂",
  commonWord:
    "will, may, april, june, august, jan, summer, autumn, dawn, eve, sun, mark, bill, rob, pat, sue, chase, grant, drew, max, art, hope, joy, grace, faith, rose, holly, ivy, penny, ray, guy, sky, park, an, do, so",
};

// A word of two syllables or more is also found inside another, as in 점심약속.
const korean: Record<Cue, string> = {
  with: "",
  and: "및, 그리고",
  about: "",
  at: "",
  absent: "못, 못옴, 불참, 빼고, 없이",
  honorific: "",
  gathering:
    "만나, 만남, 만난, 만날, 약속, 모임, 점심, 저녁, 브런치, 식사, 밥, 커피, 카페, 술, 술자리, 한잔, 맥주, 치맥, 와인, 회식, 파티, 집들이, 결혼식, 잔치, 송년회, 동창회, 데이트, 영화, 공연, 전시, 콘서트, 노래방, 산책, 등산, 클라이밍, 놀러, 놀기, 방문",
  call: "전화, 통화, 화상, 영통, 줌, 온라인, 페이스타임",
  task: "",
  errand:
    "선물, 사기, 구매, 주문, 송금, 입금, 이체, 갚기, 보내기, 돌려주, 예약, 예매, 문자, 카톡, 연락, 택배, 축의금, 변경, 미루기",
  shopping: "선물 쇼핑",
  work: "회의, 면접, 면담",
  cancelled: "취소, 연기됨",
  birthday: "생일, 생신",
  commonWord:
    "하늘, 사랑, 보람, 가을, 여름, 겨울, 봄, 바다, 우리, 하나, 지원, 수정, 정리, 은행, 미소, 이슬, 유리, 진주, 경주, 수영",
};

const spanish: Record<Cue, string> = {
  with: "con, ver a, visitar a, visita a, visita de",
  and: "y, e, mi",
  about: "para, sobre, sin",
  at: "en, de, del",
  absent: "no puede, no viene",
  honorific: "dra, doctora, sr, sra",
  gathering:
    "desayuno, desayunar, almuerzo, almorzar, comida, comer, merienda, cena, cenar, tapas, asado, barbacoa, restaurante, copa, copas, cañas, cerveza, cervezas, vermut, fiesta, boda, quedada, quedar, cine, teatro, concierto, museo, paseo, excursión, senderismo, escalada, pádel, fútbol, en casa",
  call: "llamar, llamada, videollamada, teléfono, en línea, por teams",
  task: "comprar, pagar, pedir, reservar, enviar, mandar, escribir, responder, preguntar, avisar, invitar, felicitar, devolver, recoger, organizar, confirmar, cancelar, cambiar, mover, recordar",
  errand: "regalo, regalos, recordatorio, bizum, transferencia, aplazar, posponer, reprogramar",
  shopping: "mirar regalos, buscar regalos",
  work: "entrevista",
  cancelled: "cancelado, cancelada, anulado, anulada, aplazado, aplazada",
  birthday: "cumpleaños, cumple",
  commonWord:
    "abril, julio, domingo, rosa, luz, sol, mar, paz, pilar, cruz, alba, luna, blanca, clara, dolores, mercedes, rocío, esperanza, victoria",
};

export const TITLE_WORDS: readonly Record<Cue, string>[] = [english, korean, spanish];
