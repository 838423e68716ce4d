import type { Permission } from "@meetup/diary";

// A browser's file chooser needs no permission.
export const photoPermission = async (): Promise<Permission> => "granted";
export const requestPhotoPermission = photoPermission;
