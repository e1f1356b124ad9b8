import DateField from "../DateField";
import useFormField from "./useFormField";

export default function FormDateField(props) {
  const { field, fieldProps } = useFormField(props);
  return <DateField onChange={field.onChange} {...fieldProps} />;
}
