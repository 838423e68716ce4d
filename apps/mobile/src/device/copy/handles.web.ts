import type { Folder, FolderFile, Listing } from "@meetup/backup";

declare global {
  // The parts of the File System Access API that only some browsers have.
  interface Window {
    showDirectoryPicker?(options: { mode: "readwrite" }): Promise<FileSystemDirectoryHandle>;
  }
  interface FileSystemDirectoryHandle {
    requestPermission(options: { mode: "readwrite" }): Promise<PermissionState>;
  }
}

function fileOf(parent: FileSystemDirectoryHandle, handle: FileSystemFileHandle): FolderFile {
  return {
    name: handle.name,
    size: async () => (await handle.getFile()).size,
    read: async () => new Uint8Array(await (await handle.getFile()).arrayBuffer()),
    remove: () => parent.removeEntry(handle.name),
  };
}

export function folderOf(directory: FileSystemDirectoryHandle): Folder {
  return {
    name: directory.name,
    list: async () => {
      const listing: Listing = { files: [], folders: [] };
      for await (const entry of directory.values()) {
        if (entry instanceof FileSystemFileHandle) listing.files.push(fileOf(directory, entry));
        if (entry instanceof FileSystemDirectoryHandle) listing.folders.push(folderOf(entry));
      }
      return listing;
    },
    addFolder: (name) => directory.getDirectoryHandle(name, { create: true }).then(folderOf),
    addFile: async (name, bytes) => {
      const handle = await directory.getFileHandle(name, { create: true });
      const stream = await handle.createWritable();
      await stream.write(bytes);
      await stream.close();
      return fileOf(directory, handle);
    },
  };
}
