import Column from "./Column";
import FieldFrame from "./FieldFrame";
import OptionCard from "./OptionCard";

/** A single choice among `options` ({ value, label, description, icon, skill, tone, disabled }). */
export default function OptionGroup({ options, value, onChange, label, hint, error, style }) {
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <Column gap="sm" role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <OptionCard
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            skill={option.skill}
            tone={option.tone}
            disabled={option.disabled}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Column>
    </FieldFrame>
  );
}
