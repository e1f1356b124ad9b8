import ChipGroup from "../ChipGroup";
import useFormField from "./useFormField";

export default function FormChipGroup(props) {
  const { field, fieldProps } = useFormField(props);
  return <ChipGroup onChange={field.onChange} {...fieldProps} />;
}
