/** What was just made in a folder can't be found there by its name. */
export class NamelessFolderError extends Error {
  constructor() {
    super("The folder doesn't keep the names of its files");
  }
}
