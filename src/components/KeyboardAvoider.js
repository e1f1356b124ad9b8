import { useEffect, useState } from "react";
import { Keyboard, KeyboardAvoidingView } from "react-native";

/** Pads its bottom for the keyboard, for which an edge-to-edge Android window is not resized. */
export default function KeyboardAvoider(props) {
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(() => Keyboard.isVisible());

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener("keyboardWillShow", () => setIsKeyboardVisible(true)),
      Keyboard.addListener("keyboardDidShow", () => setIsKeyboardVisible(true)),
      Keyboard.addListener("keyboardDidHide", () => setIsKeyboardVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // Android reports a hidden keyboard at the window's height less the system bars, which React
  // Native 0.81 would keep as padding.
  return <KeyboardAvoidingView behavior="padding" enabled={isKeyboardVisible} {...props} />;
}
