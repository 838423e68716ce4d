// Each launch would draw screens ahead that most tests never open. A file that opens them, or looks
// for what they might do unseen, gives this module to `jest.unmock`.
jest.mock("../../src/device/lifecycle/spare-time", () => ({ inSpareTime: () => undefined }));
