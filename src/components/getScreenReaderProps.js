/** Native props that hide a subtree from TalkBack and VoiceOver while `isHidden`. */
export default function getScreenReaderProps(isHidden) {
  return {
    importantForAccessibility: isHidden ? "no-hide-descendants" : "auto",
    accessibilityElementsHidden: isHidden,
  };
}
