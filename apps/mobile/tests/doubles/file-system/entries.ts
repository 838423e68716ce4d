// Classes, because the library's File and Directory extend them.
import fs from "node:fs";
import { basename, dirname, join, parse } from "node:path";
import { Platform } from "react-native";
import { disk } from "../disk";
import { openHandle, partThatFits, requireSpace } from "./handle";
import { isContentUri, toContentUri, toFileUri, toPath } from "./uris";

interface Options {
  intermediates?: boolean;
  overwrite?: boolean;
  idempotent?: boolean;
}

const stat = (path: string) => fs.statSync(path, { throwIfNoEntry: false });

/** Checks that something new may be put at `path`, and clears the way as the options allow. */
function makeRoom(path: string, { intermediates, overwrite }: Options = {}) {
  if (fs.existsSync(path) && !overwrite) throw new Error(`${path} already exists`);
  if (intermediates) fs.mkdirSync(dirname(path), { recursive: true });
  if (!fs.existsSync(dirname(path))) throw new Error(`The folder of ${path} does not exist`);
  fs.rmSync(path, { recursive: true, force: true });
}

class Entry {
  location: string;

  constructor(uri: string) {
    this.location = uri.replace(/\/$/, "");
  }

  get path() {
    return toPath(this.location);
  }

  get modificationTime() {
    return stat(this.path)?.mtime.getTime() ?? null;
  }

  validatePath() {}

  requireExists() {
    if (!fs.existsSync(this.path)) throw new Error(`${this.location} does not exist`);
  }

  requireCreatable(options?: Options) {
    if (isContentUri(this.location))
      throw new Error("create does not work with SAF content:// uris");
    requireSpace();
    makeRoom(this.path, options);
  }

  delete() {
    this.requireExists();
    fs.rmSync(this.path, { recursive: true });
  }

  targetIn(destination: Entry, options?: Options) {
    this.requireExists();
    const inside =
      destination instanceof FileSystemDirectory &&
      (this instanceof FileSystemFile || destination.exists);
    const target = inside ? join(destination.path, basename(this.path)) : destination.path;
    makeRoom(target, { overwrite: options?.overwrite });
    return target;
  }

  copySync(destination: Entry, options?: Options) {
    requireSpace();
    fs.cpSync(this.path, this.targetIn(destination, options), { recursive: true });
  }

  moveSync(destination: Entry, options?: Options) {
    const target = this.targetIn(destination, options);
    fs.renameSync(this.path, target);
    this.location = isContentUri(destination.location) ? toContentUri(target) : toFileUri(target);
  }

  async copy(destination: Entry, options?: Options) {
    this.copySync(destination, options);
  }

  async move(destination: Entry, options?: Options) {
    this.moveSync(destination, options);
  }

  rename(name: string) {
    if (isContentUri(this.location))
      throw new Error("This method cannot be used with content URIs");
    this.moveSync(new Entry(toFileUri(join(dirname(this.path), name))));
  }
}

export class FileSystemFile extends Entry {
  get uri() {
    return this.location;
  }

  get exists() {
    return stat(this.path)?.isFile() ?? false;
  }

  get size() {
    return stat(this.path)?.size ?? null;
  }

  get lastModified() {
    return this.modificationTime;
  }

  create(options?: Options) {
    this.requireCreatable(options);
    fs.writeFileSync(this.path, "");
  }

  open(mode?: string) {
    return openHandle(this.location, mode);
  }

  writeSync(
    content: string | Uint8Array | ArrayBuffer,
    options: { append?: boolean; encoding?: BufferEncoding } = {},
  ) {
    requireSpace(typeof content === "string" ? content.length : 1);
    if (!this.exists) this.create();
    const data = typeof content === "string" ? content : partThatFits(new Uint8Array(content));
    fs.writeFileSync(this.path, data, {
      encoding: options.encoding,
      flag: options.append ? "a" : "w",
    });
    // A file is stamped by the phone's clock, which here is the test's.
    fs.utimesSync(this.path, new Date(), new Date());
  }

  bytesSync() {
    this.requireExists();
    return new Uint8Array(fs.readFileSync(this.path));
  }

  textSync = () => Buffer.from(this.bytesSync()).toString();
  base64Sync = () => Buffer.from(this.bytesSync()).toString("base64");
  write = async (...args: Parameters<FileSystemFile["writeSync"]>) => this.writeSync(...args);
  bytes = async () => this.bytesSync();
  text = async () => this.textSync();
  base64 = async () => this.base64Sync();
}

export class FileSystemDirectory extends Entry {
  get uri() {
    return `${this.location}/`;
  }

  get exists() {
    return stat(this.path)?.isDirectory() ?? false;
  }

  get size() {
    return disk
      .list(this.path)
      .reduce((sum, name) => sum + fs.statSync(join(this.path, name)).size, 0);
  }

  create(options?: Options) {
    if (options?.idempotent && this.exists) return;
    this.requireCreatable(options);
    fs.mkdirSync(this.path);
  }

  childUri(name: string) {
    return (isContentUri(this.location) ? toContentUri : toFileUri)(join(this.path, name));
  }

  listAsRecords() {
    // Android swallows the failure of a picked folder's listing.
    if (isContentUri(this.location) && !this.exists) return [];
    this.requireExists();
    return Array.from(fs.readdirSync(this.path, { withFileTypes: true }), (entry) => ({
      isDirectory: entry.isDirectory(),
      uri: this.childUri(entry.name),
    }));
  }

  createFile(wanted: string) {
    if (wanted.includes("/")) throw new Error("child name must be a single path segment");
    requireSpace();
    const { name: stem, ext } = parse(wanted);
    let name = wanted;
    // In a picked folder Android numbers a name that is taken. In its own folders it hands back
    // the existing file, and iOS refuses.
    for (let n = 1; isContentUri(this.location) && fs.existsSync(join(this.path, name)); n++) {
      name = `${stem} (${n})${ext}`;
    }
    if (Platform.OS === "ios") makeRoom(join(this.path, name));
    fs.appendFileSync(join(this.path, name), "");
    return { uri: this.childUri(name) };
  }

  createDirectory(wanted: string) {
    requireSpace();
    const isNumbered = isContentUri(this.location) && fs.existsSync(join(this.path, wanted));
    const name = isNumbered ? `${wanted} (1)` : wanted;
    makeRoom(join(this.path, name));
    fs.mkdirSync(join(this.path, name));
    return { uri: this.childUri(name) };
  }
}
