// Every double, one line each. Jest loads this before each test file; a double puts itself in
// place when it is imported, and resets itself before each test.
export * from "./alert";
export * from "./app-state";
export * from "./back";
export * from "./clock";
export * from "./crypto";
export * from "./date-picker";
export * from "./disk";
export * from "./file-system";
export * from "./haptics";
export * from "./layout";
export * from "./linking";
export * from "./localization";
export * from "./notifications";
export * from "./photos/library";
export * from "./photos/resizer";
export * from "./screen-reader";
export * from "./sqlite";
