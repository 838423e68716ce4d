import type { Catalogue } from "../en";
import { figure, marked, photoCount } from "./grammar";

export const album: Catalogue["album"] = {
  heading: "사진",
  all: (count) => `${figure(count)}장 모두 보기`,
  allName: (count) => `${photoCount(count)} 모두 보기`,
  ofFriend: (name) => `${marked(name, "과")}의 사진`,
  ofYear: (year) => `${year}년의 사진`,
  ofYearWith: (year, name) => `${marked(name, "과")} 함께한 ${year}년`,
  open: (index, title, day) => `${index + 1}번째 사진 열기, ${title}, ${day}`,
  captionHint: "이 만남을 열어요",
  empty: "사진이 없어요",
};
