import { sizes } from "@/assets/theme";
import { MAX_SCALE_WIDTH } from "./scale";

export const CONTROL_GAP = 8;
export const CONTROL_MARGIN = 12;
export const FOOTER_HEIGHT = 38;

/** Returns the boxes that the footer and `buttonCount` buttons cover, which labels avoid. */
export function listOverlayBoxes({ width, height }, { buttonCount, bottomInset = 0 }) {
  const footerTop = height - bottomInset - FOOTER_HEIGHT;
  return [
    { left: 0, top: footerTop, right: width, bottom: height - bottomInset },
    { left: 0, top: footerTop - 28, right: CONTROL_MARGIN + MAX_SCALE_WIDTH, bottom: footerTop },
    {
      left: width - CONTROL_MARGIN - sizes.touchTarget,
      top: footerTop - buttonCount * (sizes.touchTarget + CONTROL_GAP),
      right: width,
      bottom: footerTop,
    },
  ];
}
