import SelectField from "../SelectField";
import useFormField from "./useFormField";

export default function FormSelectField(props) {
  const { field, fieldProps } = useFormField(props);
  return <SelectField onChange={field.onChange} {...fieldProps} />;
}
