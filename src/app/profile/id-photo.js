import { router } from "expo-router";

import { IdPhotoScreen } from "@/features/profile";

export default function IdPhotoEditScreen() {
  return <IdPhotoScreen back onSent={() => router.back()} />;
}
