import { SKILLS } from "@/utils/constants";

import FieldFrame from "./FieldFrame";
import SkillTile from "./SkillTile";
import TileGrid from "./TileGrid";

/** With `clearable`, pressing the selected skill reports null. */
export default function SkillPicker({
  value,
  onChange,
  clearable = false,
  label,
  hint,
  error,
  style,
}) {
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <TileGrid columns={SKILLS.length} minTileWidth={74} role="radiogroup" aria-label={label}>
        {SKILLS.map((skill) => (
          <SkillTile
            key={skill}
            skill={skill}
            selected={skill === value}
            onPress={() => onChange(clearable && skill === value ? null : skill)}
          />
        ))}
      </TileGrid>
    </FieldFrame>
  );
}
