import type { Catalogue } from "../en";

export const permissions: Catalogue["permissions"] = {
  title: "권한",
  notifications: "알림",
  photos: "사진 보관함",
  status: { granted: "허용됨", denied: "허용 안 됨", undetermined: "아직 허용 안 함" },
  allow: "허용",
  inBrowser: "브라우저에서는 주소창 옆의 사이트 설정에서 바꿀 수 있어요.",
};
