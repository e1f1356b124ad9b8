import { useController } from "react-hook-form";

/** Splits a form component's props into the bound `field` and the props for its plain control. */
export default function useFormField({ control, name, rules, ...controlProps }) {
  const { field, fieldState } = useController({ control, name, rules });
  return {
    field,
    fieldProps: { value: field.value, error: fieldState.error?.message, ...controlProps },
  };
}
