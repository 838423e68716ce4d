export { outlinedDiary, type DiaryOutline } from "./outlined-diary.ts";
export { createRandom, type Random } from "./random.ts";
export { sampleDiary, type SampleOptions } from "./sample-diary.ts";
export { paintScenes } from "./scenes.ts";
