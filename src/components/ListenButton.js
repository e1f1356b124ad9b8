import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/services/ServicesContext";

import Button from "./Button";
import IconButton from "./IconButton";
import { showToast } from "./toast";

/** Reads `text` aloud in the current language, until it ends, is pressed again or its screen is left. */
export default function ListenButton({ text, compact = false, style }) {
  const { t, i18n } = useTranslation();
  const { speech } = useServices();
  const navigation = useContext(NavigationContext);
  const [isSpeaking, setIsSpeaking] = useState(false);

  useEffect(() => {
    if (!isSpeaking) {
      return undefined;
    }
    let isActive = true;
    const unsubscribe = navigation?.addListener("blur", () => setIsSpeaking(false));

    speech
      .speak(text, i18n.language)
      .catch((error) => {
        const message = error.code === "noVoice" ? t("speech.noVoice") : t("speech.failed");
        showToast(message, { type: "error" });
      })
      .finally(() => {
        if (isActive) {
          isActive = false;
          setIsSpeaking(false);
        }
      });

    return () => {
      unsubscribe?.();
      if (isActive) {
        isActive = false;
        speech.stop();
      }
    };
  }, [isSpeaking, text, speech, navigation, i18n, t]);

  const buttonProps = {
    icon: isSpeaking ? "stop" : "volume-high",
    label: isSpeaking ? t("speech.stop") : t("speech.listen"),
    onPress: () => setIsSpeaking(!isSpeaking),
    style,
  };
  return compact ? (
    <IconButton color="primaryText" {...buttonProps} />
  ) : (
    <Button variant="tonal" size="small" {...buttonProps} />
  );
}
