// On iOS and Android.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { openTestDiary } from "@meetup/diary/testing";
import { COLUMN_ROLES } from "@meetup/import";
import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { rezip } from "../../../packages/diary/testing/backup-helpers";
import { openFile } from "../../../packages/diary/testing/imports";
import { catalogueOf, chooseLanguage } from "../src/text/catalogue";
import { listOf } from "../src/text/es/grammar";
import { marked } from "../src/text/ko/grammar";
import * as catalogues from "../src/text/languages";
import {
  database,
  disk,
  eraseDiary,
  filePicker,
  fillIn,
  killApp,
  launchApp,
  launchWith,
  localization,
  notifications,
  press,
  settle,
} from "./support";
import { sharedFiles } from "./support/backups";

jest.unmock("../src/device/lifecycle/spare-time");

const COFFEE = { startAt: "2027-01-12T18:00", friends: ["박지훈"], purpose: "Coffee" };

test.each([
  [["ko-KR"], "ko", "ko-KR"],
  [["es-419", "en-US"], "es", "es-419"],
  [["ca-ES", "es-ES", "en-GB"], "es", "es-ES"],
  [["fr-FR", "en-US", "es-ES"], "en", "fr-FR"],
  [["kok-IN"], "en", "kok-IN"],
])("a device set to %j gets %s, with the dates of %s", (tags, language, tag) => {
  expect(chooseLanguage(tags)).toEqual({ language, tag });
});

test("only the language in use is evaluated", () => {
  jest.isolateModules(() => {
    const evaluated = [];
    for (const language of Object.keys(catalogues))
      jest.doMock(`../src/text/${language}`, () => (evaluated.push(language), {}));
    const catalogue = require("../src/text/catalogue");
    catalogue.catalogueOf(catalogue.chooseLanguage(["ko-KR"]).language);
    expect(evaluated).toEqual(["ko"]);
  });
  for (const language of Object.keys(catalogues)) jest.dontMock(`../src/text/${language}`);
});

test.each(Object.keys(catalogues))(
  "an import reads the headings written in %s",
  async (language) => {
    const { headings } = catalogueOf(language).book;
    const { diary } = await openTestDiary();
    const sheet = `${COLUMN_ROLES.map((role) => headings[role])}\n2024-03-04,19:00,Mina,Pier,Meal,Hi`;
    expect((await openFile(diary, sheet)).file.sheet.columns).toEqual(COLUMN_ROLES);
  },
);

test("a Korean particle fits the name before it, or shows both forms", () => {
  const fitting = "민아와 지훈과 Joon과 Mina와 Chris와 Kate과(와) 친구2와 007과 준🎉과 🎉과(와)";
  const names = "민아 지훈 Joon Mina Chris Kate 친구2 007 준🎉 🎉".split(" ");
  expect(names.map((name) => marked(name, "과")).join(" ")).toBe(fitting);
});

test("a Spanish list says e before the sound of i", () => {
  const lasts = ["Inés", "Hilda", "Íñigo", "Hierro", "Luis"];
  expect(lasts.map((last) => listOf(["Ana", last]).split(" ")[1]).join("")).toBe("eeeyy");
});

test("in Korean, a built-in purpose is shown, found and kept unique by its Korean name", async () => {
  localization.set({ languageTag: "ko-KR" });
  await launchWith({ meetups: [COFFEE, { ...COFFEE, friends: ["Ava"], purpose: "Meal" }] });
  await press("만남", "tab");
  for (const typed of ["컾", "커피", "ㅂㅈㅎ", "박짛"]) {
    await fillIn("검색", typed);
    expect(screen.getByText("만남 1개를 찾았어요")).toBeVisible();
    expect(screen.getByRole("button", { name: /박지훈과 커피/ })).toBeVisible();
  }

  await press("달력", "tab");
  await press("설정");
  await press("목적 추가");
  await fillIn("이름", "커피");
  await press("저장");
  expect(screen.getByText("이미 있는 목적이에요")).toBeVisible();
});

test("a change of language rewords the open screen, the reminders and their channel", async () => {
  notifications.permission = "granted";
  await launchWith({ meetups: [{ ...COFFEE, startAt: "2027-01-21T18:00", place: "Pier" }] });
  await press("Add meetup");
  await fillIn("Place", "Half typ");

  localization.set({ languageTag: "fr-FR", furtherLanguages: ["es-MX"] });
  await settle(localization.announce);
  expect(screen.getByLabelText("Lugar")).toHaveDisplayValue("Half typ");
  expect(notifications.pending()).toMatchObject([
    { text: "¿Qué tal tu encuentro en Pier? Añade una nota." },
  ]);
  expect(notifications.channels()).toEqual(
    Platform.OS === "android" ? ["Recordatorios de notas"] : [],
  );
});

test("a diary backed up in Korean restores in Spanish, stored as it was", async () => {
  const stored = () =>
    database.query(
      "SELECT m.id, label, name FROM meetups m JOIN purposes p ON p.id = purposeId, profile",
    );
  localization.set({ languageTag: "ko-KR" });
  await launchWith({ meetups: [COFFEE] });
  await press("설정");
  await press("나, 내 캐릭터");
  await press("민트", "radio");
  await press("저장");
  filePicker.willChoose();
  await press("다이어리 백업");
  const before = stored();
  expect(before).toMatchObject([{ label: "Coffee", name: "Me" }]);
  const [name] = sharedFiles();
  let book;
  rezip(readFileSync(join(disk.shared(), name)), (files) => {
    book = Buffer.from(files["index.html"]).toString();
    return files;
  });
  for (const words of ['lang="ko"', "나의 다이어리", "2027년 1월", "박지훈과 커피"])
    expect(book).toContain(words);

  localization.set({ languageTag: "es-ES" });
  await killApp();
  await eraseDiary();
  await launchApp();
  await press("Ajustes");
  filePicker.willChoose(name);
  await press("Restaurar una copia");
  expect(screen.getByText("Se añadirán 1 encuentro y 1 amigo.")).toBeVisible();
  await press("Restaurar");
  expect(stored()).toEqual(before);
  expect(screen.getByRole("button", { name: "Yo, Mi personaje" })).toBeVisible();
  await press("Atrás");
  await press("Encuentros", "tab");
  expect(screen.getByRole("button", { name: /Café con 박지훈/ })).toBeVisible();
});
