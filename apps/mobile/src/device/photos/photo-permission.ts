import type { Permission } from "@meetup/diary";
import {
  getMediaLibraryPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from "expo-image-picker";

// Limited access is a grant, and Android 13 and later always report one.

/** Never asks. */
export async function photoPermission(): Promise<Permission> {
  return (await getMediaLibraryPermissionsAsync()).status;
}

/** The system shows its question only while it still may. */
export async function requestPhotoPermission(): Promise<Permission> {
  return (await requestMediaLibraryPermissionsAsync()).status;
}
