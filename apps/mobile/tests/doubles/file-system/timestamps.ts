// A file is stamped by the phone's clock, which here is the test's.
import { utimesSync } from "node:fs";
import { FileSystemFile } from "./entries";

const { writeSync } = FileSystemFile.prototype;

FileSystemFile.prototype.writeSync = function (...args) {
  writeSync.apply(this, args);
  utimesSync(this.path, new Date(), new Date());
};

Object.defineProperty(FileSystemFile.prototype, "lastModified", {
  get() {
    return this.modificationTime;
  },
});
