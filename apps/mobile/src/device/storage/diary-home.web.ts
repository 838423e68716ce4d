export const DIARY_HOME: "iPhone" | "phone" | "browser" = "browser";

export const isDiaryAtRisk = async (): Promise<boolean> => !(await navigator.storage.persisted());
