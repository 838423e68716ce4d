import type { Permission } from "@meetup/diary";
import { useEffect, useState } from "react";
import { noting } from "../../device/failures/failure-log";
import { onForeground } from "../../device/lifecycle/foreground";
import { photoPermission } from "../../device/photos/photo-permission";
import { useDiary } from "../../state/hooks";

/** Each is undefined until the system has answered. */
export interface Permissions {
  notifications: Permission | undefined;
  photos: Permission | undefined;
  askForNotifications(): void;
}

/** Read again whenever the user comes back, perhaps from the system's settings. */
export function usePermissions(): Permissions {
  const { reminders } = useDiary();
  const [notifications, setNotifications] = useState<Permission>();
  const [photos, setPhotos] = useState<Permission>();

  useEffect(() => {
    function read(): void {
      reminders.permission().then(setNotifications, noting("permissions"));
      photoPermission().then(setPhotos, noting("permissions"));
    }
    read();
    return onForeground(read);
  }, [reminders]);

  function askForNotifications(): void {
    reminders
      .requestPermission()
      .then(reminders.permission)
      .then(setNotifications, noting("permissions"));
  }
  return { notifications, photos, askForNotifications };
}
